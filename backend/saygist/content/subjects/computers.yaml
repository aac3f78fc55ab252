id: computers
title: How computers work
searchPhrases: [computers, computer hardware, computer architecture, computer science basics, what is inside a computer, digital electronics, computing, IT basics, computer literacy]
topics:
  - id: t169
    title: The parts of a computer
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t170, t171, t173]
    guideQuestions:
      - Which part does the calculating?
      - Where is current work held, and where does it stay when the power is off?
      - How does information get in and out?
      - What links everything together?
    keywords:
      - {term: processor, weight: 3, aliases: [CPU, brain]}
      - {term: RAM, weight: 3, aliases: [memory]}
      - {term: storage, weight: 3, aliases: [hard drive, SSD, disk, solid state]}
      - {term: input, weight: 2, aliases: [keyboard, mouse]}
      - {term: output, weight: 2, aliases: [screen, monitor, display]}
      - {term: motherboard, weight: 2, aliases: [mother board, circuit board, main board]}
      - {term: instruction, weight: 1, aliases: [program, software]}
      - {term: temporary, weight: 1, aliases: [short term, wiped, volatile]}
    referenceSummary: >-
      A computer takes information in, works on it, stores it and sends results out. The processor
      does the work, following billions of simple instructions every second. It keeps whatever it is
      using right now in RAM, which is fast but temporary, and is wiped when the power goes off.
      Your files and apps live in storage, such as a solid state drive, which is slower but keeps
      them. Think of RAM as a desk and storage as a filing cabinet. Input devices like the keyboard
      bring information in, and output devices like the screen show the result. The motherboard
      connects all these parts. So when you open a photo, it is copied from storage into RAM,
      decoded and displayed.
    rubric:
      keyPoints:
        - label: The processor does the work
          wordings:
            - the central processing unit executes instructions
            - the CPU is the brain of the computer
            - a chip does all the calculations
            - the processor runs your programs
          followUpQuestion: Which part runs the programs?
        - label: RAM holds what is in use
          wordings:
            - RAM is fast volatile working memory
            - short-term memory holds whatever you have open
            - it's like a desk that's cleared when you switch off
            - RAM keeps things temporarily for quick access
          followUpQuestion: What is lost when the power goes off?
        - label: Storage keeps files for the long term
          wordings:
            - non-volatile storage retains data without power
            - the hard drive keeps your files permanently
            - photos and apps are saved on the SSD
            - the disk is like a filing cabinet
          followUpQuestion: Where do saved files live?
        - label: Input and output devices link it to you
          wordings:
            - peripherals provide input and output
            - you type on the keyboard and see results on the screen
            - the mouse sends things in and the monitor shows them
            - speakers and displays give information back
          followUpQuestion: How does information get in and out?
        - label: The motherboard connects everything
          wordings:
            - components communicate through the motherboard
            - everything plugs into one big circuit board
            - the main board lets the parts talk to each other
            - it's all wired together on the motherboard
          followUpQuestion: How do the parts reach each other?
      misconceptions:
        - wordings:
            - RAM is where your files are saved permanently
            - more RAM gives more room for photos
            - RAM and storage are the same thing
            - RAM keeps your documents forever
            - your files stay in RAM when you switch off
            - RAM is where files are kept permanently
          correction: RAM holds work temporarily, while storage keeps files when the power is off.
        - wordings:
            - the CPU is the whole box
            - the processor stores all your files
            - the tower under the desk is the CPU
            - the CPU is where everything is stored
          correction: The CPU is one small chip that carries out instructions.
        - wordings:
            - a bigger hard drive makes the computer faster
            - more storage speeds up the processor
            - the hard drive does the calculations
          correction: Storage only holds files, and the processor does the calculating.
        - wordings:
            - the motherboard is software
            - RAM is an app
            - the CPU is software
          correction: These are hardware, the physical parts on which software runs.
    searchPhrases: [what is RAM, memory versus storage, what is a motherboard, building a PC, computer components, what is inside a laptop]
  - id: t170
    title: Binary numbers
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t172, t175, t169]
    guideQuestions:
      - Which symbols does binary use, and what is one of them called?
      - Why does that suit electronics?
      - What is each column worth, and how would you write five?
      - How are the symbols grouped, and what else can they stand for?
    keywords:
      - {term: zero, weight: 3, aliases: [nought, 0s]}
      - {term: bit, weight: 3, aliases: [digit]}
      - {term: switch, weight: 2, aliases: [transistor, on or off, on and off, voltage]}
      - {term: power of two, weight: 3, aliases: [double, base two, twice]}
      - {term: decimal, weight: 1, aliases: [base ten, power of ten]}
      - {term: byte, weight: 2, aliases: [bite, group of eight]}
      - {term: text, weight: 2, aliases: [letter, character, ASCII]}
      - {term: image, weight: 1, aliases: [picture, pixel, photo, colour]}
    referenceSummary: >-
      Binary is a way of writing numbers with only zero and one. Each digit is called a bit.
      Computers use it because they are built from tiny switches, and telling on from off is far
      more reliable than telling ten levels apart. In our everyday decimal system, the columns are
      worth one, ten and a hundred. In binary, each column is a power of two, doubling from the
      right: one, two, four, eight. So five is written one, zero, one, meaning a four and a one.
      Eight bits make a byte, which has two hundred and fifty-six possible patterns. With an agreed
      code, those patterns can stand for text, the colours in an image, or anything else.
    rubric:
      keyPoints:
        - label: Binary uses only zero and one
          wordings:
            - binary is a base two system whose digits are bits
            - it's all ones and zeros
            - you count with just two digits
            - each bit is either a 0 or a 1
          followUpQuestion: What is a bit?
        - label: Two states suit electronic switches
          wordings:
            - two voltage levels are easy to distinguish reliably
            - a switch is either on or off
            - transistors have just two states
            - electricity is flowing or it isn't
          followUpQuestion: Why don't computers use ten digits?
        - label: Each column doubles in value
          wordings:
            - place values are successive powers of two
            - the columns go one two four eight
            - five is one zero one because it's four plus one
            - each position is worth twice the one before
          followUpQuestion: How do you write five in binary?
        - label: Bytes can stand for anything
          wordings:
            - eight bits form a byte that can encode 256 values
            - letters and pictures are turned into numbers
            - a code gives each character its own pattern
            - text photos and music are all stored as bytes
          followUpQuestion: How can bits store a letter?
      misconceptions:
        - wordings:
            - a bit and a byte are the same
            - a byte is a single one or zero
            - there are eight bytes in a bit
            - a byte is just another name for a bit
          correction: A bit is one binary digit, and a byte is eight bits.
        - wordings:
            - binary can't represent big numbers
            - you can only count up to one in binary
            - some whole numbers can't be written in binary
          correction: With enough bits, binary can write any whole number.
        - wordings:
            - one zero in binary means ten
            - the binary columns are ones tens and hundreds
            - you just count how many ones there are
            - each place is worth ten times the one before
          correction: Binary columns double in value, so one followed by zero means two.
        - wordings:
            - a byte is ten bits
            - a byte has four bits
            - eight bits can only count up to eight
          correction: A byte is eight bits, which gives 256 different values.
    searchPhrases: [ones and zeros, bits and bytes, how to count in binary, base two, why do computers use binary, binary code]
  - id: t171
    title: What an operating system does
    category: technology
    difficulty: 2
    prerequisiteIds: [t169]
    relatedIds: [t173, t309, t319]
    guideQuestions:
      - Which ones do people use, and what two things does one sit between?
      - How can many things run at once without clashing?
      - How does it look after your saved work and plugged-in gadgets?
      - What do you see of it, and how does it keep you safe?
    keywords:
      - {term: hardware, weight: 3, aliases: [physical parts, components]}
      - {term: app, weight: 3, aliases: [application, program, software]}
      - {term: Windows, weight: 2, aliases: [Linux, Android, macOS, iOS]}
      - {term: processor, weight: 2, aliases: [CPU, schedule, multitasking]}
      - {term: memory, weight: 2, aliases: [RAM]}
      - {term: file, weight: 2, aliases: [folder, storage]}
      - {term: driver, weight: 1, aliases: [device, printer]}
      - {term: interface, weight: 2, aliases: [desktop, icon, home screen]}
      - {term: permission, weight: 1, aliases: [security, password]}
    referenceSummary: >-
      An operating system, such as Windows, Android or Linux, is the layer between your apps and the
      hardware. Its main job is sharing. It gives each running app brief turns on the processor,
      switching so quickly that everything seems to happen at once. It also gives each one its own
      area of memory, so one crash does not ruin the rest. It organises storage into files and
      folders, and uses drivers to talk to devices, which means an app can simply ask to print
      without knowing your printer. It enforces permissions, deciding who may use the camera or read
      your documents. Finally, it provides the interface that you see. Without it, every app would
      have to run the whole machine itself.
    rubric:
      keyPoints:
        - label: It sits between apps and hardware
          wordings:
            - it mediates between application software and hardware
            - Windows or Android is the middleman for your apps
            - it's the main software that runs the whole machine
            - programs ask it whenever they need the hardware
          followUpQuestion: What does it sit between?
        - label: It shares the processor and memory
          wordings:
            - it schedules processes and allocates memory
            - it decides which program gets the CPU next
            - apps take turns so fast they seem simultaneous
            - it gives each app its own chunk of RAM
          followUpQuestion: How do several apps run at once?
        - label: It manages files and devices
          wordings:
            - it provides a file system and device drivers
            - it keeps track of your files and folders
            - drivers let it talk to the printer and keyboard
            - it handles saving things to the disk
          followUpQuestion: How does an app save or print?
        - label: It provides the interface and controls access
          wordings:
            - it supplies a user interface and enforces permissions
            - it gives you the desktop and icons
            - it checks your password and keeps users apart
            - it stops apps snooping on each other
          followUpQuestion: What do you see of it, and what does it guard?
      misconceptions:
        - wordings:
            - the operating system is just the desktop you see
            - it's only the icons and windows
            - all it does is show the menus
            - it is only the graphical interface
          correction: The interface is a small part, and most of the work is managing hardware out of sight.
        - wordings:
            - the operating system is a piece of hardware
            - it's a chip inside the computer
            - it's the same as the processor
            - the OS is a physical component
          correction: An operating system is software that the processor runs.
        - wordings:
            - phones don't have an operating system
            - only PCs need one
            - mobiles run apps with no operating system
          correction: Android and iOS are full operating systems.
        - wordings:
            - apps talk directly to the hardware
            - each program manages the memory by itself
            - one core runs all the programs at the same instant
          correction: Apps go through the operating system, which shares out memory and switches quickly between them.
    searchPhrases: [what is an OS, Windows Mac and Linux, what is a kernel, how multitasking works, what is Android, device drivers]
  - id: t172
    title: Transistors and logic gates
    category: technology
    difficulty: 2
    prerequisiteIds: [t170]
    relatedIds: [t173, t174, t092]
    guideQuestions:
      - What is a transistor made of, and what job does it do?
      - What controls it, and what do its two states mean?
      - How do the simplest gates decide their answer?
      - What can you build from huge numbers of them?
    keywords:
      - {term: switch, weight: 3, aliases: [on or off, on and off, tap]}
      - {term: silicon, weight: 2, aliases: [semiconductor]}
      - {term: current, weight: 2, aliases: [voltage, electricity, electrical signal]}
      - {term: binary, weight: 2, aliases: [zero, bit, true or false]}
      - {term: input, weight: 3, aliases: [incoming]}
      - {term: output, weight: 2, aliases: [result]}
      - {term: add, weight: 2, aliases: [adder, arithmetic, calculate, calculation, sums]}
      - {term: billion, weight: 2, aliases: [chip, processor, CPU]}
    referenceSummary: >-
      A transistor is a tiny switch with no moving parts, usually made of silicon. A voltage on one
      terminal decides whether current can flow between the other two, so one transistor can control
      the next. On and off stand for binary one and zero. Wire a few together and you get a logic
      gate, which turns inputs into an output by a fixed rule. An AND gate gives one only when both
      inputs are one. An OR gate needs at least one of them, and a NOT gate flips its input. Combine
      gates and you can add numbers, compare them or remember a bit. Put billions of transistors on
      a chip, and those simple rules become a computer.
    rubric:
      keyPoints:
        - label: A transistor is an electrically controlled switch
          wordings:
            - a voltage controls current through a semiconductor
            - it's a tiny silicon switch
            - a small signal turns the flow on or off
            - it works like a tap for electricity
          followUpQuestion: What does a transistor do?
        - label: On and off mean one and zero
          wordings:
            - high and low voltages represent binary values
            - on is a one and off is a zero
            - the two states stand for true and false
            - each one handles a bit
          followUpQuestion: How does a switch represent information?
        - label: Gates apply simple rules to inputs
          wordings:
            - logic gates implement Boolean operations on their inputs
            - an AND gate needs both inputs on
            - an OR gate fires if either input is on
            - a NOT gate flips the signal
          followUpQuestion: When does an AND gate give a one?
        - label: Many gates make a computer
          wordings:
            - gates combine into adders and memory circuits
            - chain enough together and you can do sums
            - a chip has billions of them working together
            - simple gates build up into a whole processor
          followUpQuestion: How do gates end up doing arithmetic?
      misconceptions:
        - wordings:
            - transistors have tiny moving parts
            - a little lever physically flips
            - they are mechanical switches
            - each transistor is a tiny mechanical switch that moves
          correction: A transistor switches electrically, with no moving parts.
        - wordings:
            - an inverter passes the signal straight through
            - a NOT gate needs two inputs
            - a NOT gate leaves its input unchanged
            - every kind of gate follows the same rule
          correction: AND needs every input on, OR needs at least one, and NOT flips its single input.
        - wordings:
            - transistors are made of plastic
            - a transistor is a tiny light bulb
            - transistors are little batteries
          correction: A transistor is a semiconductor switch, usually made of silicon.
        - wordings:
            - a chip has only a few hundred transistors
            - a processor holds a few dozen gates
            - there are a couple of thousand switches in a modern chip
          correction: A modern processor contains billions of transistors.
    searchPhrases: [what is a transistor, AND OR NOT gates, Boolean logic, how computers add numbers, digital circuits, truth tables]
  - id: t173
    title: How a processor runs a program
    category: technology
    difficulty: 3
    prerequisiteIds: [t169, t172]
    relatedIds: [t174, t309, t171]
    guideQuestions:
      - What is a program made of by the time it runs, and where is it kept?
      - Which three steps repeat endlessly?
      - Where are values held and sums done, and how does it know what comes next?
      - What sets the pace?
    keywords:
      - {term: instruction, weight: 3, aliases: [command]}
      - {term: machine code, weight: 2, aliases: [binary, ones and zeros, compile, compiler]}
      - {term: memory, weight: 2, aliases: [RAM]}
      - {term: fetch, weight: 3, aliases: [grab, retrieve]}
      - {term: decode, weight: 2, aliases: [interpret, work out what, figure out what]}
      - {term: execute, weight: 3, aliases: [carry out, perform, execution]}
      - {term: register, weight: 1, aliases: [ALU, arithmetic logic unit]}
      - {term: counter, weight: 1, aliases: [jump, branch]}
      - {term: clock, weight: 2, aliases: [gigahertz, tick, billions]}
    referenceSummary: >-
      A processor runs a program by repeating one simple cycle. The program is first translated into
      machine code, a list of tiny instructions held in memory, such as load this number or add
      these two. The processor fetches the next instruction, decodes it to see what is required, and
      executes it. Values sit in fast slots called registers, while the arithmetic unit does the
      sums. A special register, the program counter, holds the address of the next instruction.
      Normally it just moves along, but a jump can change it, which is how programs loop and make
      decisions. A clock keeps everything in step, ticking billions of times a second. Each step is
      trivial, and the power comes from speed.
    rubric:
      keyPoints:
        - label: A program is machine code in memory
          wordings:
            - source code is compiled to machine instructions stored in memory
            - the program is a list of simple commands in RAM
            - your code gets turned into ones and zeros
            - it's loaded into memory as tiny steps
          followUpQuestion: What does a program look like to the processor?
        - label: It fetches, decodes and executes
          wordings:
            - the processor repeats the fetch decode execute cycle
            - it grabs an instruction works out what it means and does it
            - it reads each command and carries it out
            - it gets the next step runs it and repeats
          followUpQuestion: What are the three repeating steps?
        - label: Registers hold values for the arithmetic unit
          wordings:
            - the arithmetic logic unit operates on values in registers
            - numbers are kept in tiny fast slots
            - the ALU does the adding and comparing
            - results go into a register or back to memory
          followUpQuestion: Where do the sums happen?
        - label: A counter tracks the next instruction
          wordings:
            - the program counter holds the next address and branches change it
            - it keeps a bookmark of where it's up to
            - jumps let it loop and make decisions
            - a pointer moves on to the following instruction
          followUpQuestion: How does it know what to do next?
        - label: A clock sets the pace
          wordings:
            - a clock signal synchronises operations at gigahertz rates
            - it ticks billions of times a second
            - clock speed sets how quickly the steps go
            - three gigahertz is three billion cycles each second
          followUpQuestion: What does gigahertz measure?
      misconceptions:
        - wordings:
            - the processor reads Python directly
            - the CPU understands the code as you typed it
            - the chip understands English commands
            - the CPU runs your source code directly
          correction: A processor runs only machine code, so other languages need a compiler or interpreter.
        - wordings:
            - more gigahertz always means a faster computer
            - clock speed is all that matters
            - twice the cores always doubles the speed
            - a higher clock speed always means it is faster
          correction: Speed also depends on the design, the memory and whether the work can be divided.
        - wordings:
            - the processor runs the whole program at once
            - one core executes all the instructions simultaneously
            - instructions are fetched straight from the hard drive
          correction: A core fetches instructions from memory and works through them in steps.
        - wordings:
            - gigahertz measures storage space
            - more gigahertz means room for more files
            - gigahertz and gigabytes are the same
          correction: Gigahertz measures clock ticks a second, while gigabytes measure capacity.
    searchPhrases: [how does a CPU work, fetch decode execute, machine code, what is clock speed, assembly language, von Neumann architecture]
  - id: t174
    title: How microchips are made
    category: technology
    difficulty: 3
    prerequisiteIds: [t172]
    relatedIds: [t175, t158, t299]
    guideQuestions:
      - What is the raw material, and what shape is it cut into?
      - How is the design transferred onto it?
      - What is done next, and why is it repeated so often?
      - What tiny parts result, and how are they finished?
      - Why are the factories so special?
    keywords:
      - {term: silicon, weight: 3, aliases: [sand, semiconductor]}
      - {term: wafer, weight: 3, aliases: [disc, disk, slice]}
      - {term: lithography, weight: 3, aliases: [photolithography, light, ultraviolet, UV]}
      - {term: mask, weight: 2, aliases: [stencil, pattern, template]}
      - {term: etch, weight: 2, aliases: [carve, dissolve, wash away]}
      - {term: layer, weight: 2, aliases: [stack]}
      - {term: transistor, weight: 2, aliases: [switch]}
      - {term: clean room, weight: 2, aliases: [cleanroom, dust, clean]}
      - {term: test, weight: 1, aliases: [package]}
    referenceSummary: >-
      A microchip is printed rather than assembled. Quartz is refined into extremely pure silicon,
      grown as a single crystal and sliced into wafers. Each wafer gets a light-sensitive coating.
      Then, in a step called lithography, ultraviolet light projects a pattern from a mask onto it,
      shrunk to a tiny size. Chemicals etch away the unprotected areas, and impurities are added to
      change how the silicon conducts. This is repeated for dozens of layers, building billions of
      transistors and the metal wiring between them. Finally the wafer is tested, cut into
      individual chips and packaged. Because one speck of dust can ruin a chip, everything happens
      in a clean room, and a leading factory costs many billions to build.
    rubric:
      keyPoints:
        - label: Pure silicon is sliced into wafers
          wordings:
            - purified silicon is grown into a crystal and cut into wafers
            - it starts as sand
            - they slice silicon into thin discs
            - quartz is melted down and made extremely pure
          followUpQuestion: What does a chip start as?
        - label: Light prints the pattern
          wordings:
            - photolithography projects a mask onto photoresist
            - they shine ultraviolet light through a stencil
            - the design is printed on like a photograph
            - light marks the circuit on a sensitive coating
          followUpQuestion: How is something so small drawn?
        - label: Etching and layering build transistors
          wordings:
            - repeated etching doping and deposition form transistors and wiring
            - chemicals carve away the unwanted parts
            - they build it up layer by layer
            - doing it over and over makes billions of tiny switches
          followUpQuestion: What happens after the pattern is printed?
        - label: The wafer is tested and cut up
          wordings:
            - dies are tested diced and packaged
            - the disc is chopped into separate chips
            - faulty ones get thrown out
            - each chip is checked and put in a case
          followUpQuestion: How does a wafer become separate chips?
        - label: Factories must be spotless and cost billions
          wordings:
            - fabrication requires cleanrooms and enormous investment
            - one speck of dust can ruin a chip
            - workers wear suits in ultra clean rooms
            - the plants are so expensive that few companies can do it
          followUpQuestion: Why can so few firms make them?
      misconceptions:
        - wordings:
            - robots place each transistor one by one
            - the transistors are soldered on individually
            - tiny parts are assembled by hand
            - workers solder every transistor on
            - each transistor is placed individually by a tiny robot arm
          correction: Transistors are formed all together by patterning layers of the wafer.
        - wordings:
            - chips are made of silicone rubber
            - the wafer is plastic
            - chips are carved out of solid metal
          correction: Chips are built on silicon, a crystalline semiconductor.
        - wordings:
            - tiny drills carve the circuits
            - the transistors are cut with miniature blades
            - a needle scratches each wire
            - lasers physically cut out each transistor one at a time
          correction: Light defines the pattern, and chemicals or plasma etch it.
        - wordings:
            - chips are made one at a time
            - silicon is used because it is a great conductor
            - silicon is a metal that conducts perfectly
          correction: Hundreds of chips are made together on a wafer of silicon, which is a semiconductor.
    searchPhrases: [semiconductor manufacturing, from sand to chips, TSMC and ASML, photolithography, chip factories, silicon wafers, why chips are hard to make]
  - id: t175
    title: How data compression works
    category: technology
    difficulty: 3
    prerequisiteIds: [t170]
    relatedIds: [t311, t316, t333]
    guideQuestions:
      - Why would you want to compress something?
      - What in the data makes it possible, and what tricks take advantage of that?
      - What are the two main kinds, and what do you get back from each?
      - Which everyday formats use each kind, and what is the price?
    keywords:
      - {term: smaller, weight: 2, aliases: [shrink, space, size, bandwidth]}
      - {term: repeat, weight: 3, aliases: [repetition, redundancy, pattern, redundant]}
      - {term: shorter code, weight: 2, aliases: [short code, shorthand, Huffman, abbreviation, run length]}
      - {term: lossless, weight: 3, aliases: [loss less, exact, exactly, nothing is lost]}
      - {term: lossy, weight: 3, aliases: [lossie, throw away, discard, get rid of]}
      - {term: zip, weight: 1, aliases: [PNG]}
      - {term: JPEG, weight: 2, aliases: [JPG, MP3, photo, video, music]}
      - {term: quality, weight: 2, aliases: [detail, blurry, blocky]}
    referenceSummary: >-
      Compression makes data smaller, so that it takes less space and travels faster. It works
      because real data repeats itself. Instead of storing a hundred white pixels, you can write
      white, times a hundred. You can also give common symbols a shorter code than rare ones. These
      methods are lossless: a zip file gives back the original exactly, which is essential for
      documents and programs. Lossy compression goes further by throwing away things that people
      barely notice, such as faint sounds or tiny shifts in colour. That is how JPEG and MP3 work.
      The files shrink far more, but the missing quality never comes back. And no lossless method
      can shrink everything, because random data has no patterns to exploit.
    rubric:
      keyPoints:
        - label: Compression saves space and time
          wordings:
            - compression encodes information in fewer bits
            - it shrinks files so they take less room
            - smaller files download faster
            - you can fit more on your phone
          followUpQuestion: Why compress anything?
        - label: It exploits repetition
          wordings:
            - redundancy is replaced by shorter codes
            - instead of writing the same thing ten times you say times ten
            - common letters get short codes
            - it spots repeated patterns and uses a shorthand
          followUpQuestion: What makes a file compressible?
        - label: Lossless restores the exact original
          wordings:
            - lossless compression is perfectly reversible
            - unzip it and you get exactly the same file back
            - nothing is lost with a zip
            - documents and programs need every bit restored
          followUpQuestion: When must nothing be lost?
        - label: Lossy trades quality for size
          wordings:
            - lossy compression discards imperceptible detail permanently
            - JPEG and MP3 throw away what you won't notice
            - squeeze a photo too much and it goes blocky
            - it drops sounds you can't hear to get much smaller
          followUpQuestion: What does a JPEG give up?
      misconceptions:
        - wordings:
            - all compression loses quality
            - zipping a file damages it
            - compressing always throws information away
            - every kind of compression loses some data
            - zipping throws away some of the data
          correction: Lossless compression restores every bit of the original.
        - wordings:
            - every file can be shrunk further
            - compressing twice halves it again
            - zip it again and again and it keeps shrinking
          correction: Once the patterns are used up, further lossless compression gains nothing.
        - wordings:
            - you can restore the full original from a JPEG
            - converting an MP3 back recovers the quality
            - lossy detail comes back when you open it
            - decompressing a JPEG gives you the exact original back
          correction: Detail discarded by lossy compression is gone for good.
        - wordings:
            - compression physically squeezes the bits closer
            - the bits themselves get tinier
            - it packs the data tighter on the disk surface
          correction: Compression describes the data with fewer bits, and the bits themselves are unchanged.
    searchPhrases: [how zip files work, lossy versus lossless, how JPEG works, MP3 compression, Huffman coding, making files smaller]
