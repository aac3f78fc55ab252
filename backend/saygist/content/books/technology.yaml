- id: general-technology
  title: General technology
  category: technology
  isGeneral: true
  searchTerms: [technology, engineering, engineer, invention, innovation]
  books:
    - title: The Way Things Work
      author: David Macaulay
      note: Drawings that open up hundreds of machines.
    - title: How We Got to Now
      author: Steven Johnson
      note: Six innovations and their unexpected consequences.
    - title: The Innovators
      author: Walter Isaacson
      note: The teams who built the computer and the internet.

- id: energy-technology
  title: Energy and power
  category: technology
  searchTerms: [renewable energy, solar panel, wind turbine, power station, power grid, nuclear reactor, fossil fuel, photovoltaic, heat pump, battery]
  books:
    - title: Sustainable Energy - Without the Hot Air
      author: David J. C. MacKay
      note: Adds up energy supply and demand with simple arithmetic.
    - title: "Energy: A Beginner's Guide"
      author: Vaclav Smil
      note: How energy flows through nature and society.
    - title: The Grid
      author: Gretchen Bakke
      note: Why the power network is so hard to change.

- id: transport
  title: Engines, flight and spaceflight
  category: technology
  searchTerms: [combustion engine, jet engine, rocket, piston, simple machine, electric car, spaceflight, crankshaft, GPS, aeroplane]
  books:
    - title: The Way Things Work
      author: David Macaulay
      note: Drawings that open up hundreds of machines.
    - title: The Simple Science of Flight
      author: Henk Tennekes
      note: The same rules explain insects and jumbo jets.
    - title: Carrying the Fire
      author: Michael Collins
      note: An Apollo astronaut explains spaceflight from the inside.

- id: computers
  title: How computers work
  category: technology
  searchTerms: [computer science, computer hardware, CPU, RAM, binary, logic gate, transistor, motherboard, processor, hexadecimal, computer architecture, byte]
  books:
    - title: Code
      author: Charles Petzold
      note: Builds a computer from switches, one idea at a time.
    - title: But How Do It Know?
      author: J. Clark Scott
      note: A simple processor explained from a single gate upward.
    - title: Chip War
      author: Chris Miller
      note: How microchips are made and why nations compete over them.

- id: programming
  title: Programming
  category: technology
  searchTerms: [coding, source code, programming language, pseudocode, compiler, debugging, recursion, API, programmer, boolean]
  books:
    - title: Python Crash Course
      author: Eric Matthes
      note: A hands-on first course with three projects.
    - title: Grokking Algorithms
      author: Aditya Y. Bhargava
      note: Algorithms and data structures in friendly drawings.
    - title: Think Python
      author: Allen B. Downey
      note: Teaches you to reason like a programmer.

- id: internet
  title: The internet
  category: technology
  searchTerms: [IP address, DNS, HTTP, router, web browser, cloud computing, search engine, Wi-Fi, World Wide Web, URL]
  books:
    - title: Tubes
      author: Andrew Blum
      note: A visit to the cables and buildings that are the internet.
    - title: Where Wizards Stay Up Late
      author: Katie Hafner and Matthew Lyon
      note: How ARPANET, the forerunner of the internet, was built.
    - title: Understanding the Digital World
      author: Brian W. Kernighan
      note: What everyone should know about computers and networks.

- id: artificial-intelligence
  title: Artificial intelligence
  category: technology
  searchTerms: [AI, neural network, language model, chatbot, ChatGPT, generative AI, training data, Turing test, machine learning]
  books:
    - title: "Artificial Intelligence: A Guide for Thinking Humans"
      author: Melanie Mitchell
      note: A level-headed account of what AI can and cannot do.
    - title: You Look Like a Thing and I Love You
      author: Janelle Shane
      note: How machines learn, shown through their funny failures.
    - title: The Alignment Problem
      author: Brian Christian
      note: The effort to make learning systems do what we mean.

- id: security-and-crypto
  title: Security and cryptocurrency
  category: technology
  searchTerms: [cybersecurity, cryptography, encryption, malware, phishing, blockchain, Bitcoin, cryptocurrency, public key, firewall, authentication, cipher]
  books:
    - title: The Code Book
      author: Simon Singh
      note: Codes and code-breakers from Caesar to public keys.
    - title: Data and Goliath
      author: Bruce Schneier
      note: Who collects your data and what you can do about it.
    - title: Digital Gold
      author: Nathaniel Popper
      note: The early story of Bitcoin and its believers.

- id: python
  title: Python
  category: technology
  searchTerms: [Python programming, list comprehension, elif, tuple, pip install, Django, def, dictionary comprehension]
  books:
    - title: Automate the Boring Stuff with Python
      author: Al Sweigart
      note: Learn by scripting everyday chores.
    - title: Fluent Python
      author: Luciano Ramalho
      note: How to use the language as its experts do.

- id: java
  title: Java and object-oriented programming
  category: technology
  searchTerms: [Java, object oriented, polymorphism, encapsulation, constructor, JVM, subclass, abstract class, public static void]
  books:
    - title: Head First Java
      author: Kathy Sierra and Bert Bates
      note: A playful first course in Java and objects.
    - title: Effective Java
      author: Joshua Bloch
      note: Short, reasoned rules for writing it well.
    - title: Design Patterns
      author: Erich Gamma, Richard Helm, Ralph Johnson and John Vlissides
      note: The original catalogue of object-oriented designs.

- id: c-programming
  title: Systems programming
  category: technology
  searchTerms: [C programming, malloc, pointer, struct, printf, header file, memory allocation, segmentation fault, assembly language]
  books:
    - title: The C Programming Language
      author: Brian W. Kernighan and Dennis M. Ritchie
      note: The short classic, co-written by the language's creator.
    - title: "Computer Systems: A Programmer's Perspective"
      author: Randal E. Bryant and David R. O'Hallaron
      note: What happens beneath your program.
    - title: A Tour of C++
      author: Bjarne Stroustrup
      note: A quick overview of modern C++ from its designer.

- id: web-development
  title: Web development
  category: technology
  searchTerms: [HTML, CSS, JavaScript, DOM, TypeScript, frontend, flexbox, responsive design, stylesheet]
  books:
    - title: "HTML and CSS: Design and Build Websites"
      author: Jon Duckett
      note: A visual first book on making web pages.
    - title: Eloquent JavaScript
      author: Marijn Haverbeke
      note: Programming and the browser, with good exercises.

- id: algorithms
  title: Algorithms and data structures
  category: technology
  searchTerms: [data structure, big O, time complexity, linked list, binary tree, hash table, dynamic programming, quicksort, mergesort, Dijkstra, binary search]
  books:
    - title: Introduction to Algorithms
      author: Thomas H. Cormen, Charles E. Leiserson, Ronald L. Rivest and Clifford Stein
      note: The comprehensive university reference.
    - title: The Algorithm Design Manual
      author: Steven S. Skiena
      note: How to recognise and attack real problems.
    - title: Algorithms to Live By
      author: Brian Christian and Tom Griffiths
      note: Computer science applied to everyday decisions.

- id: databases
  title: Databases and SQL
  category: technology
  searchTerms: [database, SQL, primary key, foreign key, relational, inner join, entity relationship, normal form, NoSQL]
  books:
    - title: Learning SQL
      author: Alan Beaulieu
      note: Queries from the first SELECT to joins and transactions.
    - title: Database System Concepts
      author: Abraham Silberschatz, Henry F. Korth and S. Sudarshan
      note: The standard course on design and internals.
    - title: Designing Data-Intensive Applications
      author: Martin Kleppmann
      note: How large data systems stay correct and fast.

- id: operating-systems
  title: Operating systems
  category: technology
  searchTerms: [kernel, virtual memory, deadlock, semaphore, context switch, Linux, system call, paging, mutex, process scheduling]
  books:
    - title: "Operating Systems: Three Easy Pieces"
      author: Remzi H. Arpaci-Dusseau and Andrea C. Arpaci-Dusseau
      note: Virtualisation, concurrency and storage, clearly taught.
    - title: The Linux Command Line
      author: William Shotts
      note: From a first command to shell scripts.

- id: networking
  title: Computer networking
  category: technology
  searchTerms: [OSI model, TCP, UDP, subnet, Ethernet, MAC address, routing table, VLAN, CCNA, transport layer, DHCP]
  books:
    - title: "Computer Networking: A Top-Down Approach"
      author: James F. Kurose and Keith W. Ross
      note: Starts with applications and works down the layers.
    - title: Computer Networks
      author: Andrew S. Tanenbaum and David J. Wetherall
      note: A thorough survey from wires upward.

- id: software-engineering
  title: Software engineering
  category: technology
  searchTerms: [unit test, refactoring, version control, Git, UML, code review, continuous integration, DevOps, software architecture, SDLC]
  books:
    - title: The Pragmatic Programmer
      author: Andrew Hunt and David Thomas
      note: Working habits that make software easier to change.
    - title: A Philosophy of Software Design
      author: John Ousterhout
      note: A short book on keeping complexity down.
    - title: The Mythical Man-Month
      author: Frederick P. Brooks Jr.
      note: Why adding people makes a late project later.

- id: theory-of-computation
  title: Theory of computation
  category: technology
  searchTerms: [automata, Turing machine, finite automaton, context free grammar, NP complete, halting problem, regular language, decidability]
  books:
    - title: Introduction to the Theory of Computation
      author: Michael Sipser
      note: Gives the idea of each proof before the proof.
    - title: Gödel, Escher, Bach
      author: Douglas R. Hofstadter
      note: A playful exploration of formal systems and minds.

- id: data-science
  title: Data science
  category: technology
  searchTerms: [gradient descent, logistic regression, random forest, cross validation, pandas, clustering, data analysis, feature engineering, data visualisation, loss function, deep learning]
  books:
    - title: An Introduction to Statistical Learning
      author: Gareth James, Daniela Witten, Trevor Hastie and Robert Tibshirani
      note: The main methods with little heavy mathematics.
    - title: Python for Data Analysis
      author: Wes McKinney
      note: Cleaning and exploring data, by the creator of pandas.
    - title: Storytelling with Data
      author: Cole Nussbaumer Knaflic
      note: How to make charts that say something.

- id: spreadsheets
  title: Excel and spreadsheets
  category: technology
  searchTerms: [Excel, spreadsheet, VLOOKUP, XLOOKUP, pivot table, cell reference, conditional formatting, SUMIF, Google Sheets]
  books:
    - title: Microsoft Excel 365 Bible
      author: Michael Alexander and Dick Kusleika
      note: A full reference from formulas to macros.
    - title: Data Smart
      author: John W. Foreman
      note: Real data analysis done in a spreadsheet.

- id: electronics
  title: Electronics
  category: technology
  searchTerms: [electrical engineering, resistor, capacitor, inductor, diode, Kirchhoff, impedance, op amp, Thevenin, Arduino, microcontroller]
  books:
    - title: "Make: Electronics"
      author: Charles Platt
      note: Learn by building circuits and burning a few out.
    - title: The Art of Electronics
      author: Paul Horowitz and Winfield Hill
      note: The working engineer's reference on circuit design.

- id: mechanical-engineering
  title: Mechanical engineering
  category: technology
  searchTerms: [statics, free body diagram, torque, machine design, fluid mechanics, Reynolds number, shear stress, machining, viscosity]
  books:
    - title: Shigley's Mechanical Engineering Design
      author: Richard G. Budynas and J. Keith Nisbett
      note: The standard text on designing machine parts.
    - title: To Engineer Is Human
      author: Henry Petroski
      note: What failures teach designers.
    - title: Exactly
      author: Simon Winchester
      note: How precision engineering made the modern world.

- id: civil-engineering
  title: Civil and structural engineering
  category: technology
  searchTerms: [civil engineering, structural engineering, reinforced concrete, truss, bending moment, cantilever, geotechnical, load bearing, surveying]
  books:
    - title: "Structures: Or Why Things Don't Fall Down"
      author: J. E. Gordon
      note: Stress and strain explained with wit.
    - title: Built
      author: Roma Agrawal
      note: The hidden engineering of towers, bridges and sewers.
    - title: Why Buildings Stand Up
      author: Mario Salvadori
      note: How great structures carry their loads.

- id: chemical-engineering
  title: Chemical engineering
  category: technology
  searchTerms: [mass balance, distillation column, heat exchanger, unit operation, reactor design, mass transfer, process control]
  books:
    - title: Elementary Principles of Chemical Processes
      author: Richard M. Felder and Ronald W. Rousseau
      note: The usual first course in material and energy balances.
    - title: The Alchemy of Air
      author: Thomas Hager
      note: The story of the process that makes fertiliser from air.

- id: materials-science
  title: Materials science
  category: technology
  searchTerms: [alloy, polymer, crystal lattice, tensile strength, Young's modulus, ceramic, dislocation, metallurgy, phase diagram]
  books:
    - title: Stuff Matters
      author: Mark Miodownik
      note: The inner life of steel, glass, concrete and chocolate.
    - title: "Materials Science and Engineering: An Introduction"
      author: William D. Callister Jr. and David G. Rethwisch
      note: The standard text linking structure to properties.

- id: aviation
  title: Aviation
  category: technology
  searchTerms: [aerodynamics, aerospace, airfoil, aerofoil, angle of attack, aileron, airspeed, private pilot, altimeter]
  books:
    - title: Stick and Rudder
      author: Wolfgang Langewiesche
      note: The classic explanation of how to fly an aeroplane.
    - title: Introduction to Flight
      author: John D. Anderson Jr.
      note: Aeronautical engineering with its history.

- id: robotics
  title: Robotics and control
  category: technology
  searchTerms: [robotics, robot, actuator, PID controller, control system, transfer function, inverse kinematics, servo, Laplace transform]
  books:
    - title: Modern Robotics
      author: Kevin M. Lynch and Frank C. Park
      note: Mechanics, planning and control in one course.
    - title: Feedback Systems
      author: Karl Johan Åström and Richard M. Murray
      note: Control theory for scientists and engineers.

- id: user-experience
  title: User experience design
  category: technology
  searchTerms: [UX, usability, user interface, wireframe, user research, affordance, interaction design, human computer interaction]
  books:
    - title: The Design of Everyday Things
      author: Don Norman
      note: Why some objects are obvious and others baffle.
    - title: Don't Make Me Think
      author: Steve Krug
      note: Common-sense usability in an afternoon.
