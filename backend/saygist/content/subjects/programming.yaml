id: programming
title: Programming
searchPhrases: [learn to code, coding for beginners, computer science, software development, become a programmer, how software works, software engineering, learn Python, coding interview basics, how apps are built]
topics:
  - id: t309
    title: What a program is
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t310, t311, t173]
    guideQuestions:
      - What does a program consist of, and what follows it?
      - What do people write it in, and how does that become something a chip can use?
      - What goes into a running program, and what comes out?
      - Why do programs go wrong?
    keywords:
      - {term: instruction, weight: 3, aliases: [command, steps, recipe]}
      - {term: computer, weight: 2, aliases: [processor, CPU]}
      - {term: language, weight: 3, aliases: [Python, JavaScript, Java]}
      - {term: compiler, weight: 2, aliases: [compile, interpreter, translate, convert]}
      - {term: machine code, weight: 2, aliases: [binary, ones and zeros, zeros and ones]}
      - {term: input, weight: 2, aliases: [takes in, clicks, key presses]}
      - {term: output, weight: 2, aliases: [result, display]}
      - {term: bug, weight: 2, aliases: [error, mistake, debug]}
    referenceSummary: >-
      A program is a list of instructions that tells a computer how to do a task, rather like a
      very exact recipe. People write it in a programming language such as Python, which is
      readable but has strict rules. The processor cannot use that text directly, so a compiler or
      an interpreter bridges the gap to machine code, the ones and zeros that it can run. A running
      program takes some input, works on it, and produces an output. A calculator app, for example,
      takes the numbers you tap, adds them, and shows the answer. The machine has no common sense,
      so it does exactly what was written, even when that is not what was meant. Such a mistake is
      called a bug. Every app, game and website is built this way.
    rubric:
      keyPoints:
        - label: A program is instructions for a computer
          wordings:
            - a program is a sequence of instructions that a computer executes
            - it is like a recipe that tells the machine what to do
            - a list of steps carried out one after another
            - software is just commands for getting a task done
          followUpQuestion: What is a program made of?
        - label: People write it in a programming language
          wordings:
            - source code is written in a programming language with strict syntax
            - you type it in something like Python or JavaScript
            - coders use special languages that humans can read
            - developers write code following exact rules
          followUpQuestion: What does a programmer actually write?
        - label: It is translated for the processor
          wordings:
            - a compiler or interpreter translates source code into machine code
            - it gets turned into ones and zeros
            - the chip only runs binary so the text has to be converted
            - another program translates it into something the processor can run
          followUpQuestion: How does the written text become something the chip can run?
        - label: It turns input into output
          wordings:
            - a program processes input to produce output
            - it takes in data does something with it and gives a result
            - you click or type and it shows an answer on screen
            - numbers go into a calculator and the total comes out
          followUpQuestion: What goes in, and what comes out?
        - label: Computers follow it literally, so mistakes become bugs
          wordings:
            - errors in the instructions cause bugs because execution is literal
            - the computer does exactly what you say rather than what you mean
            - one small mistake in the code can make it crash
            - it has no common sense so programmers have to test and debug
          followUpQuestion: Why does software misbehave?
      misconceptions:
        - wordings:
            - the computer understands what you mean
            - it works out your intention and fixes mistakes itself
            - programs use common sense
            - the computer guesses what you intended
            - the computer figures out what you meant
            - it is smart enough to understand what you want
          correction: A computer follows the instructions exactly as written, whatever you intended.
        - wordings:
            - the processor reads Python directly
            - the chip understands English words
            - code runs without any translation
            - the processor understands your code exactly as written
          correction: Processors run only machine code, so a compiler or interpreter is needed.
        - wordings:
            - a program is a physical part of the computer
            - programs are hardware
            - software is the chips and wires inside
          correction: A program is software, a set of stored instructions that the hardware carries out.
        - wordings:
            - a bug is a computer virus
            - bugs are infections from hackers
            - every bug is malware
          correction: A bug is an unintended mistake in a program, whereas a virus is written to do harm.
    searchPhrases: [what is coding, what is software, programming languages, how does code run, what is a compiler, what is a bug, source code]

  - id: t310
    title: Variables, loops and functions
    category: technology
    difficulty: 1
    prerequisiteIds: [t309]
    relatedIds: [t311, t312, t315]
    guideQuestions:
      - What is a variable for, and how do you refer to it?
      - What does a loop do, and how does it know when to finish?
      - Why wrap code in a function, and how do you use one?
      - What goes into a function, and what comes out?
    keywords:
      - {term: store, weight: 3, aliases: [hold, box, container, remember]}
      - {term: value, weight: 2, aliases: [data, information]}
      - {term: name, weight: 2, aliases: [label, identifier]}
      - {term: repeat, weight: 3, aliases: [repetition, over and over, again and again, iterate]}
      - {term: condition, weight: 2, aliases: [until, true or false, as long as]}
      - {term: reuse, weight: 3, aliases: [reusable, call, use it again]}
      - {term: input, weight: 2, aliases: [parameter, argument]}
      - {term: return, weight: 2, aliases: [output, result, gives back]}
    referenceSummary: >-
      Variables, loops and functions are the basic building blocks of programs. A variable lets you
      store a value under a name, like a labelled box, so that you can read it or change it later.
      A loop makes the computer repeat some steps, either once for each item in a list or while a
      condition stays true. If that test never fails, the loop runs forever. A function packages
      steps so that you can reuse them. You call it with some input, and it can return a result.
      For example, a function that totals a shopping basket starts a variable at zero, loops over
      the prices adding each one, and hands back the sum. Because the logic is written once, the
      program stays shorter and is easier to fix.
    rubric:
      keyPoints:
        - label: A variable stores a value under a name
          wordings:
            - a variable is a named location that stores a value
            - it is like a labelled box you keep information in
            - it remembers something such as a score that can change later
            - you give a piece of data a name so you can use it again
          followUpQuestion: How does a program remember a score?
        - label: A loop repeats steps until it should stop
          wordings:
            - a loop iterates over a block of code while a condition holds
            - it does the same thing over and over until told to stop
            - it goes through every item in a list
            - you repeat steps a set number of times instead of writing them all out
          followUpQuestion: How would you do the same thing a thousand times?
        - label: A function packages code for reuse
          wordings:
            - a function is a named reusable block of code
            - you write it once and call it whenever you need it
            - it is a mini program that does one job
            - bundling steps together saves copying and keeps things tidy
          followUpQuestion: Why not just copy the same lines wherever you need them?
        - label: Functions take inputs and return results
          wordings:
            - a function accepts parameters and returns a value
            - you pass something in and get an answer back
            - give it two numbers and it hands you the total
            - it takes an input and produces an output
          followUpQuestion: How does information get into and out of a function?
      misconceptions:
        - wordings:
            - a variable can never change once it is set
            - variables are fixed forever
            - a variable is an unknown you solve for
            - once you assign a variable its value is fixed
            - a variable stays that way forever
          correction: A variable holds a known value, which the program can usually replace as it runs.
        - wordings:
            - a function runs as soon as you define it
            - writing a function makes it run automatically
            - a function can only be used once
            - defining a function runs it straight away
          correction: A function runs only when it is called, and it can be called any number of times.
        - wordings:
            - loops always stop by themselves
            - the computer knows when a loop has done enough
            - a loop can never run forever
          correction: A loop whose condition never becomes false keeps running.
        - wordings:
            - an if statement is a loop
            - if statements repeat the code
            - an if statement keeps repeating until it is false
          correction: An if statement chooses once whether to run some code, while a loop repeats it.
    searchPhrases: [coding basics, what is a variable, for loop and while loop, what is a function in code, Python fundamentals, building blocks of code, parameters and return values]

  - id: t311
    title: What an algorithm is
    category: technology
    difficulty: 2
    prerequisiteIds: [t310]
    relatedIds: [t312, t315, t321]
    guideQuestions:
      - What is an algorithm made of, and what is it for?
      - What does it start from and end with, and how exact must it be?
      - What are two ways to find a word in a dictionary?
      - What makes one correct method better than another?
    keywords:
      - {term: step, weight: 3, aliases: [instruction, procedure, recipe]}
      - {term: problem, weight: 3, aliases: [task, solve]}
      - {term: input, weight: 2, aliases: [ingredients, starting data]}
      - {term: output, weight: 2, aliases: [result, answer]}
      - {term: precise, weight: 1, aliases: [unambiguous, clear, well defined]}
      - {term: binary search, weight: 2, aliases: [halve, half, middle]}
      - {term: efficient, weight: 3, aliases: [efficiency, faster, quicker, speed, big O]}
    referenceSummary: >-
      An algorithm is a step by step method for solving a problem. It takes an input, follows
      precise rules that need no guesswork, and finishes with an output. It is the idea rather than
      the code, so you can carry one out by hand, as in long division. The same problem can have
      many algorithms. To find a word in a dictionary, you could check every entry from the start.
      Or you could use binary search, opening it in the middle and discarding the wrong half each
      time. Both are correct, but among a million entries the first may need a million checks and
      the second about twenty. That is why programmers care how the work grows as the data grows.
      A good algorithm is both correct and efficient.
    rubric:
      keyPoints:
        - label: It is a step-by-step method for a problem
          wordings:
            - an algorithm is a finite procedure for solving a problem
            - it is a set of steps to get a task done
            - think of a recipe that you follow in order
            - a list of instructions a person or a computer can carry out
          followUpQuestion: How would you define it without mentioning computers?
        - label: Precise steps turn an input into an output
          wordings:
            - unambiguous steps transform an input into an output and terminate
            - you start with some data and end with an answer
            - every step has to be clear with no guessing
            - put in a jumbled list and get back a sorted result
          followUpQuestion: What must be true of the steps?
        - label: One problem can have many algorithms
          wordings:
            - linear search and binary search solve the same problem differently
            - you could check every page or open the book in the middle
            - keep cutting the list in half instead of going one by one
            - there are several ways to sort or search the same things
          followUpQuestion: Can you give two methods for the same task?
        - label: Efficiency matters as the data grows
          wordings:
            - algorithms are compared by how time and memory scale with input size
            - a better one gets there faster with fewer steps
            - with a million items the slow way takes far too long
            - big O describes how efficient it is on large data
          followUpQuestion: If both give the right answer, why prefer one?
      misconceptions:
        - wordings:
            - algorithms only exist in computers
            - an algorithm is the same thing as code
            - you need a computer to run an algorithm
            - an algorithm has to be written in computer code
            - it is something only computers can do
          correction: An algorithm is a method, which can be written in any language or followed by hand.
        - wordings:
            - an algorithm is an AI that thinks for itself
            - algorithm just means the social media feed
            - all algorithms learn on their own
          correction: Most algorithms are fixed procedures; recommendation systems are only one use.
        - wordings:
            - binary search works on any unsorted list
            - the order of the list does not matter for binary search
            - you can halve a shuffled list to find an item
            - binary search works even if the list is unsorted
          correction: Binary search needs sorted data, or it cannot tell which half to discard.
        - wordings:
            - each problem has only one algorithm
            - all algorithms are equally fast
            - a faster computer makes the choice of algorithm irrelevant
          correction: One problem can have many algorithms, and their speeds can differ enormously.
    searchPhrases: [algorithms explained, binary search, big O notation, sorting and searching, computational thinking, time complexity, how to solve coding problems]

  - id: t312
    title: Data structures
    category: technology
    difficulty: 2
    prerequisiteIds: [t310, t311]
    relatedIds: [t313, t315, t311]
    guideQuestions:
      - What job does a data structure do?
      - Which one keeps items in a numbered row, and which finds them by a label?
      - Which two decide whether the newest or the oldest item leaves first?
      - Which suits things that branch, and why does the choice matter?
    keywords:
      - {term: organise, weight: 3, aliases: [organisation, arrange, store]}
      - {term: array, weight: 3, aliases: [list, index]}
      - {term: hash table, weight: 2, aliases: [hash map, hashmap, dictionary, key value]}
      - {term: stack, weight: 2, aliases: [last in first out, LIFO]}
      - {term: queue, weight: 2, aliases: [first in first out, FIFO, cue]}
      - {term: tree, weight: 2, aliases: [hierarchy, graph]}
      - {term: fast, weight: 2, aliases: [faster, quick, speed, efficient, efficiently]}
      - {term: trade off, weight: 1, aliases: [tradeoff, strengths and weaknesses, pros and cons, depends on]}
    referenceSummary: >-
      A data structure is a way to organise information in a computer so that it is easy to use.
      An array keeps items in a numbered row, so jumping to any position is fast, but inserting in
      the middle means shifting the rest. A hash table finds a value from its key almost at once,
      like getting a phone number from a name. A stack hands back the newest item first, which is
      how undo works, while a queue hands back the oldest, like jobs waiting for a printer. A tree
      holds things that branch, such as folders inside folders. Each makes some operations quick
      and others slow, so there is always a trade off. Programmers therefore choose the one that
      suits what their program does most often.
    rubric:
      keyPoints:
        - label: They organise data so that it is easy to use
          wordings:
            - a data structure organises data in memory for efficient access
            - it is a way of storing information so you can find it
            - they are different kinds of container for your stuff
            - how you arrange things inside a program
          followUpQuestion: What is a data structure for?
        - label: Arrays use positions and hash tables use keys
          wordings:
            - arrays give access by index and hash tables map keys to values
            - a list keeps items in order in numbered slots
            - a dictionary lets you look something up by name instantly
            - a hash map is like a phone book while an array is a row of boxes
          followUpQuestion: How would you fetch the fifth item, or an item by name?
        - label: Stacks and queues control the order of leaving
          wordings:
            - a stack is last in first out and a queue is first in first out
            - a stack is like a pile of plates where you take the top one
            - a queue is like a line at a shop where the earliest is served
            - undo takes the newest item while a printer takes the oldest
          followUpQuestion: How do a stack and a queue differ?
        - label: Trees and graphs hold connected things
          wordings:
            - trees represent hierarchies and graphs represent networks
            - a tree branches out like folders inside folders
            - nodes link to children like a family tree
            - a graph connects things like friends or roads
          followUpQuestion: How would you store folders within folders?
        - label: Each has trade-offs, so choose for the job
          wordings:
            - each structure trades off lookup insertion and memory costs
            - some are quick to search and others quick to add to
            - picking the right one makes your program much faster
            - the best choice depends on what you need to do most
          followUpQuestion: Why not use the same one for everything?
      misconceptions:
        - wordings:
            - one data structure is best for everything
            - it makes no difference which structure you pick
            - they are all equally fast
          correction: Each structure makes some operations fast at the expense of others.
        - wordings:
            - a stack gives back the oldest item first
            - a queue serves the newest item first
            - a stack works like a line at a shop
            - a stack is first in first out
            - a queue is last in first out
          correction: A stack returns the newest item first, and a queue returns the oldest.
        - wordings:
            - a hash table checks every item one by one
            - dictionaries scan the whole list to find a key
            - hash tables keep their keys sorted
          correction: A hash table calculates where a key belongs and goes straight there, without scanning or sorting.
        - wordings:
            - a linked list lets you jump straight to any item
            - inserting in the middle of an array is instant
            - an array must be walked from the start to reach an index
          correction: An array jumps straight to an index but inserts slowly, and a linked list must be walked.
    searchPhrases: [arrays and lists, hash maps, stacks and queues, trees and graphs in code, coding interview preparation, how programs store data, which data structure to use]

  - id: t313
    title: How databases work
    category: technology
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t314, t312, t319]
    guideQuestions:
      - How is information laid out in the most common kind of database?
      - How is a customer connected with their orders?
      - How do you ask for something, and how is it found so quickly?
      - What keeps a bank transfer safe if the power fails halfway?
    keywords:
      - {term: table, weight: 3, aliases: [spreadsheet, relational]}
      - {term: row, weight: 2, aliases: [record, entry]}
      - {term: column, weight: 2, aliases: [field, attribute]}
      - {term: key, weight: 2, aliases: [ID, identifier, unique number]}
      - {term: query, weight: 3, aliases: [SQL, sequel, S Q L]}
      - {term: index, weight: 2, aliases: [indices, B tree]}
      - {term: transaction, weight: 2, aliases: [all or nothing, roll back, rollback, atomic]}
    referenceSummary: >-
      A database is an organised store of information that many people can search and update at
      once. The commonest kind keeps each type of thing in a table, where a row is one record and a
      column is one detail, such as a name. Every record has a unique key, which other tables use
      to refer to it. So a shop saves your address once and links all your orders to it. To get
      answers you write a query, usually in SQL, saying what you want. An index, like the one at
      the back of a book, lets the system jump to the matches without reading everything. Related
      changes are grouped into a transaction that happens completely or not at all, so a crash
      cannot lose money halfway through a transfer. That keeps the data fast and trustworthy.
    rubric:
      keyPoints:
        - label: Data is kept in tables of rows and columns
          wordings:
            - a relational database stores records in tables of rows and columns
            - it is organised a bit like a set of spreadsheets
            - each row is one customer and each column is a detail about them
            - information is kept in structured records with fields
          followUpQuestion: How is the information laid out?
        - label: Keys link the tables
          wordings:
            - primary and foreign keys define relationships between tables
            - every record has a unique ID that other tables point to
            - an order is linked to a customer by their number
            - you store each fact once and join things together
          followUpQuestion: How does an order know which customer it belongs to?
        - label: Queries fetch and change the data
          wordings:
            - SQL queries select insert update and delete data
            - you ask it questions in a special language
            - write a query like show me all customers in London
            - an app sends a request and gets back the matching records
          followUpQuestion: How do you get an answer out?
        - label: Indexes make searches fast
          wordings:
            - an index avoids scanning the whole table
            - it works like the index at the back of a book
            - it jumps straight to the right row without reading everything
            - a sorted lookup finds one in millions quickly
          followUpQuestion: How is one record found among millions?
        - label: Transactions keep data consistent
          wordings:
            - transactions are atomic and preserve consistency
            - a group of changes is all or nothing
            - if it crashes halfway everything is rolled back
            - money cannot leave one account without arriving in the other
          followUpQuestion: What happens if an update is interrupted?
      misconceptions:
        - wordings:
            - a database is nothing more than one big spreadsheet
            - it is exactly the same as Excel
            - everything goes in one giant table
            - it is basically just a giant spreadsheet
          correction: A database links many tables, enforces rules and handles many users at once.
        - wordings:
            - it always reads every row to find something
            - every search goes through all the records one by one
            - a database has to scan everything each time
          correction: With a suitable index it goes almost directly to the matching rows.
        - wordings:
            - SQL is the database itself
            - SQL is where the data is stored
            - every database uses SQL and tables
            - SQL is the program that stores the data
          correction: SQL is a query language for relational databases, and other kinds store documents or graphs instead.
        - wordings:
            - indexes are free
            - an index has no downside
            - you should index everything
          correction: Each index takes space and must be updated on every change, which slows writing.
    searchPhrases: [learn SQL, relational databases, how apps store data, tables and keys, database index, PostgreSQL and MySQL, database versus spreadsheet]

  - id: t314
    title: What an API is
    category: technology
    difficulty: 3
    prerequisiteIds: [t310]
    relatedIds: [t313, t317, t319]
    guideQuestions:
      - What do the letters stand for, and what does an API let programs do?
      - What travels each way when a weather app fetches a forecast, and from where?
      - What must both sides agree on, and what need the caller never know?
      - How is access controlled, and why do developers rely on APIs?
    keywords:
      - {term: interface, weight: 2, aliases: [go between, middleman, messenger, waiter]}
      - {term: communicate, weight: 3, aliases: [talk to, communication, interact, exchange data]}
      - {term: request, weight: 3, aliases: [ask, query]}
      - {term: response, weight: 3, aliases: [respond, reply, sends back, answer, return]}
      - {term: server, weight: 2, aliases: [endpoint, back end, backend, service]}
      - {term: format, weight: 2, aliases: [JSON, Jason, rules, contract, menu]}
      - {term: hidden, weight: 1, aliases: [hide, inner workings, behind the scenes, abstraction, works inside]}
      - {term: key, weight: 1, aliases: [token, authentication, permission]}
    referenceSummary: >-
      An API, or application programming interface, is an agreed way for one program to communicate
      with another. It works like a restaurant menu, listing what you can order without letting you
      into the kitchen. For example, a weather app sends a request naming your city to a server,
      which sends a response containing the forecast. Both follow a documented format, often JSON,
      so each knows what to expect. The inner workings stay hidden, which means that the provider
      can rebuild its system without breaking anyone's app, as long as it keeps the agreement. A key
      often identifies the caller and limits what it may do. Because of APIs, developers can plug
      in maps, payments or sign-in instead of building them, and modern software is assembled from
      such parts.
    rubric:
      keyPoints:
        - label: It lets one program use another
          wordings:
            - an application programming interface defines how software components communicate
            - it is how two apps talk to each other
            - it is like a waiter between you and the kitchen
            - a go between that lets one program use another's features
          followUpQuestion: Who or what uses an API?
        - label: A request goes out and a response comes back
          wordings:
            - a client sends a request to an endpoint and receives a response
            - your app asks a server for something and it sends back the data
            - the weather app says which city and gets the forecast in reply
            - you make a call and it returns an answer
          followUpQuestion: What happens in a single exchange?
        - label: It is a contract that hides the inner workings
          wordings:
            - a documented contract abstracts away the implementation
            - you do not need to know how it works inside
            - there is a fixed menu of things you can ask for
            - both sides follow agreed rules and a format like JSON
          followUpQuestion: What does the caller need to know, and what not?
        - label: Keys control who may do what
          wordings:
            - authentication tokens and rate limits control access
            - you often need a key to prove who you are
            - the owner only exposes what it wants you to have
            - it checks your permission before handing anything over
          followUpQuestion: How does the provider stay in control?
        - label: Developers reuse services instead of rebuilding them
          wordings:
            - APIs enable reuse and integration of existing services
            - you can plug in maps or payments without building your own
            - it saves developers from starting from scratch
            - a taxi app can borrow Google Maps
          followUpQuestion: Why are APIs so useful to developers?
      misconceptions:
        - wordings:
            - an API is the database
            - the API is where the data is stored
            - it gives you full access to their code and database
            - you need access to the other program's source code
          correction: An API exposes only chosen operations; the code and data stay behind it.
        - wordings:
            - an API is the screen and buttons people use
            - it is the same as the user interface
            - the API is the part of the app you see
            - the API is the visual interface you click on
          correction: A user interface is for people, whereas an API is for other programs.
        - wordings:
            - an API is a programming language
            - APIs only exist on the internet
            - every API is a website
          correction: An API is any defined interface between software, including libraries and operating systems on one device.
        - wordings:
            - the A stands for artificial
            - the A stands for automated
            - the I stands for internet
          correction: API stands for application programming interface.
    searchPhrases: [application programming interface, REST API, how apps talk to each other, API keys, JSON and endpoints, web services, software integrations]

  - id: t315
    title: Recursion
    category: technology
    difficulty: 3
    prerequisiteIds: [t310, t312]
    relatedIds: [t311, t312, t152]
    guideQuestions:
      - What does a recursive piece of code do that other code does not?
      - How must the task change each time, and what ends the process?
      - How does the computer track unfinished work, and what if it never ends?
      - What is a classic example, and where is the technique most natural?
    keywords:
      - {term: function, weight: 2, aliases: [procedure, method, routine]}
      - {term: calls itself, weight: 3, aliases: [itself, self reference]}
      - {term: smaller, weight: 3, aliases: [simpler, subproblem, break down, shrink]}
      - {term: base case, weight: 3, aliases: [stopping condition, stopping point, simplest case, bass case, stop]}
      - {term: stack, weight: 2, aliases: [pile up, memory]}
      - {term: overflow, weight: 2, aliases: [crash, forever, infinite]}
      - {term: factorial, weight: 1, aliases: [Fibonacci, countdown, Russian dolls]}
      - {term: tree, weight: 1, aliases: [folder, nested, directory]}
    referenceSummary: >-
      Recursion is when a function calls itself to solve a smaller version of the same problem. It
      needs a base case, a version so simple that it can be answered directly, and every call must
      move towards it. Take the factorial of four. That is four times the factorial of three, which
      is three times the factorial of two, and so on down to one, whose answer is just one. Each
      unfinished call waits on the stack, and then the answers pass back up and multiply to give
      twenty-four. If the stopping point is never reached, calls pile up until there is an overflow
      and the program crashes. A loop can do the same work, but recursion is often clearer for
      anything shaped like a tree, such as folders inside folders.
    rubric:
      keyPoints:
        - label: A function calls itself on a smaller problem
          wordings:
            - a recursive function invokes itself on a smaller instance of the problem
            - the code calls itself with a simpler version each time
            - you break a task into a littler copy of the same task
            - it is like opening Russian dolls with a smaller one inside
          followUpQuestion: What does the function do with a problem too big to answer?
        - label: A base case stops it
          wordings:
            - the base case returns directly and terminates the recursion
            - you need a stopping point
            - eventually it is so simple you just give the answer
            - when it gets down to one or zero it stops
          followUpQuestion: How does it ever finish?
        - label: Calls wait on the stack, then answers pass back up
          wordings:
            - pending calls are held on the call stack and unwind in reverse
            - each call waits for the next one to finish
            - the answers get passed back up and combined
            - factorial of four is four times factorial of three and it multiplies on the way back
          followUpQuestion: What happens to the calls that have not finished?
        - label: Without an end, the stack overflows
          wordings:
            - unbounded recursion causes a stack overflow
            - otherwise it goes on forever and crashes
            - too many calls pile up and it runs out of memory
            - forget the stopping rule and you get infinite calls
          followUpQuestion: What goes wrong if it never stops?
        - label: It suits nested, branching problems
          wordings:
            - recursion suits trees and divide and conquer algorithms
            - it is great for searching folders inside folders
            - it is neater than a loop for nested things
            - merge sort splits a list and handles each half the same way
          followUpQuestion: When is it clearer than a loop?
      misconceptions:
        - wordings:
            - recursion is just an infinite loop
            - a recursive function always runs forever
            - recursion never ends by design
            - it always keeps calling itself forever
          correction: Correct recursion ends because each call moves towards a base case.
        - wordings:
            - recursion is always faster than a loop
            - recursion uses less memory than looping
            - recursive code is always more efficient
            - recursion runs faster and uses less memory
          correction: Each call usually takes extra time and stack space, so its benefit is clarity rather than speed.
        - wordings:
            - all the calls share the same local variables
            - each new call overwrites the previous one
            - the function restarts and forgets the earlier call
          correction: Every call has its own local variables, and earlier calls wait until later ones return.
        - wordings:
            - the base case is optional
            - you can skip the base case
            - the base case is the hardest version of the problem
            - a recursive function does not need a base case
          correction: The base case is the simplest version, and without it the calls never stop.
    searchPhrases: [recursive functions, function that calls itself, base case, stack overflow error, recursion versus iteration, factorial and Fibonacci, divide and conquer]
