id: mathematics
title: Mathematics, from algebra to calculus
searchPhrases: [maths, math, mathematics, calculus, algebra, get better at maths, high school math, precalculus, maths for adults]
topics:
  - id: t148
    title: What algebra is for
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t150, t149, t310]
    guideQuestions:
      - What do you write in place of a quantity you haven't found yet?
      - How does a word problem become a line of maths?
      - Which steps get you to the answer, and what must each step respect?
      - How can one line cover every case of a problem?
    keywords:
      - {term: variable, weight: 3, aliases: [letter, symbol, placeholder]}
      - {term: unknown, weight: 3, aliases: [missing number, missing value, don't know, x]}
      - {term: equation, weight: 3, aliases: [equals, equality]}
      - {term: solve, weight: 3, aliases: [solution, work out, figure out, isolate]}
      - {term: both sides, weight: 2, aliases: [each side, other side, balance]}
      - {term: subtract, weight: 2, aliases: [divide, take away, inverse, undo]}
      - {term: formula, weight: 1, aliases: [general rule, pattern, generalise]}
    referenceSummary: >-
      Algebra is arithmetic with gaps in it. You use a letter, called a variable, to stand for an
      unknown quantity, then write what you do know as an equation. Suppose a taxi charges three
      pounds plus two pounds a mile, and your fare is eleven. Then two x plus three equals eleven.
      To solve it, you undo each operation, always doing the same thing to both sides so that they
      stay equal. Subtract three, divide by two, and you find that you travelled four miles. Because
      a letter can stand for any number, the same idea gives you a formula that works for every
      journey. That is why algebra sits behind spreadsheets, science and engineering.
    rubric:
      keyPoints:
        - label: Letters stand for unknown numbers
          wordings:
            - a variable represents an unknown quantity
            - you use a letter like x for a number you don't know
            - symbols are placeholders for missing values
            - x and y stand in for the amount you're looking for
          followUpQuestion: What does the x actually stand for?
        - label: An equation says two things are equal
          wordings:
            - an equation states that two expressions have the same value
            - you write the problem down with an equals sign
            - two x plus three equals eleven describes the situation
            - the left and right match like balanced scales
          followUpQuestion: How do you turn a real problem into maths?
        - label: Solve by doing the same to both sides
          wordings:
            - apply inverse operations to both sides to isolate the variable
            - whatever you do to one side you do to the other
            - subtract and divide until x is on its own
            - undo each step while keeping it balanced
          followUpQuestion: How do you get the letter on its own?
        - label: One formula covers every case
          wordings:
            - algebra generalises relationships into formulas
            - one rule works for any numbers you plug in
            - you describe a pattern once and reuse it
            - the same formula gives the cost of any trip
          followUpQuestion: Why is a formula more useful than one sum?
      misconceptions:
        - wordings:
            - x always has the same value in every problem
            - each letter stands for one fixed number forever
            - a letter's value is its position in the alphabet
            - x is always the same number
          correction: A letter is only a placeholder, so its value depends on the problem.
        - wordings:
            - you only need to subtract from one side
            - move a number across and keep its sign the same
            - just delete the number from one side
            - you can change one side and leave the other alone
          correction: An equation stays true only if you do the same operation to both sides.
        - wordings:
            - two x means two plus x
            - a number next to a letter means you add them
            - 3x is x plus three
          correction: A number written next to a letter means multiplication.
        - wordings:
            - the letter is short for an object like a for apples
            - the equals sign means write the answer
            - x can only be a whole number
          correction: A letter stands for any number, and the equals sign says that both sides have the same value.
    searchPhrases: [solving for x, why are there letters in maths, how to solve equations, basic algebra, linear equations, what is a variable in maths]
  - id: t149
    title: Prime numbers
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t334, t148, t152]
    guideQuestions:
      - What test must a number pass to count, and which are the first few?
      - How are all the other numbers related to them?
      - Does the list ever stop, and who settled that?
      - Why do they matter when you shop online?
    keywords:
      - {term: divisible, weight: 3, aliases: [divide, divisor, go into]}
      - {term: itself, weight: 3, aliases: [themselves]}
      - {term: factor, weight: 2, aliases: [factorise, factorisation, break down]}
      - {term: multiply, weight: 2, aliases: [product, times, multiplication]}
      - {term: building block, weight: 2, aliases: [composite, atoms]}
      - {term: infinite, weight: 2, aliases: [infinitely, forever, never end, endless, never run out]}
      - {term: Euclid, weight: 1, aliases: [Euclid's, ancient Greek]}
      - {term: encryption, weight: 2, aliases: [encrypt, cryptography, RSA, security, secure]}
    referenceSummary: >-
      A prime is a whole number greater than one that is divisible only by one and itself. The first
      few are two, three, five, seven and eleven, and two is the only even one. Primes are the
      building blocks of arithmetic, because every other whole number above one can be made by
      multiplying them, in exactly one way. Twelve, for example, has the prime factors two, two and
      three. Primes get rarer as you count higher, but Euclid proved over two thousand years ago
      that the list is infinite. They are useful too. Multiplying two huge primes is easy, while
      working backwards from the answer is extremely hard, so some online encryption relies on them
      to keep your card details private.
    rubric:
      keyPoints:
        - label: A prime divides only by one and itself
          wordings:
            - a prime has exactly two positive divisors
            - you can only divide it by one and itself
            - nothing else goes into seven evenly
            - it can't be split into smaller equal groups without a remainder
          followUpQuestion: What makes seven prime but not eight?
        - label: Other numbers are built by multiplying primes
          wordings:
            - every integer above one has a unique prime factorisation
            - they are the building blocks of all other numbers
            - twelve breaks down into two times two times three
            - you can make any composite by multiplying primes together
          followUpQuestion: How is twelve made from primes?
        - label: The primes never run out
          wordings:
            - Euclid proved there are infinitely many primes
            - the list goes on forever
            - you can always find a bigger one
            - they get rarer but never end
          followUpQuestion: Is there a biggest prime?
        - label: Hard factorising protects secrets
          wordings:
            - RSA encryption relies on the difficulty of factorising large numbers
            - multiplying two huge primes is easy but going backwards is hard
            - they keep online payments secure
            - computers use giant primes to scramble your card details
          followUpQuestion: How do primes protect information?
      misconceptions:
        - wordings:
            - one is the first prime number
            - the primes start with one
            - one counts as a prime
            - the smallest prime is one
            - one is prime because it only divides by itself
          correction: One is not prime, because a prime has exactly two different divisors.
        - wordings:
            - all odd numbers are prime
            - primes are always odd
            - nine is a prime
            - every odd number is a prime
          correction: Two is an even prime, and many odd numbers, such as nine, are not prime.
        - wordings:
            - eventually the primes run out
            - there is a last and biggest prime
            - the list of primes is finite
          correction: Euclid proved that there are infinitely many primes.
        - wordings:
            - two is not a prime because it is even
            - no even number can be prime
            - there is a simple formula that gives every prime
          correction: Two is prime, and the primes follow no simple pattern.
    searchPhrases: [what is a prime, is one a prime number, prime factorisation, number theory, why are primes important, sieve of Eratosthenes]
  - id: t150
    title: Functions and graphs
    category: other
    difficulty: 2
    prerequisiteIds: [t148]
    relatedIds: [t151, t153, t152]
    guideQuestions:
      - What goes into a function, what comes out, and what links the two?
      - How do you turn those pairs into a picture?
      - What shapes can the picture take?
      - What does its tilt tell you?
    keywords:
      - {term: input, weight: 3, aliases: [x value, put in, plug in, domain]}
      - {term: output, weight: 3, aliases: [y value, result, get out]}
      - {term: rule, weight: 2, aliases: [machine, formula, equation, relationship]}
      - {term: axis, weight: 2, aliases: [axes, horizontal, vertical]}
      - {term: plot, weight: 2, aliases: [coordinate, point, dot]}
      - {term: straight line, weight: 2, aliases: [linear, line]}
      - {term: curve, weight: 2, aliases: [parabola, quadratic]}
      - {term: slope, weight: 2, aliases: [gradient, steep, steepness, rate of change]}
    referenceSummary: >-
      A function is a rule that takes an input and gives back exactly one output. If the rule is
      double it and add one, then three always becomes seven. A graph shows all those pairs at once.
      You measure the input along the horizontal axis and the output up the vertical axis, plot each
      pair as a point, and join them. The shape then tells you how the function behaves. Steady
      change gives a straight line, while squaring gives a U-shaped curve called a parabola. The
      slope shows how quickly the output changes, so on a graph of distance against time, steeper
      means faster. In short, the function is the relationship, and the graph lets you see it.
    rubric:
      keyPoints:
        - label: Each input gives exactly one output
          wordings:
            - a function maps each input to a single output
            - it's like a machine where you put a number in and get one out
            - a rule turns every x into one y
            - feed in three and you always get the same answer
          followUpQuestion: What makes a rule a function?
        - label: A graph plots the pairs on two axes
          wordings:
            - ordered pairs are plotted as coordinates on the x and y axes
            - input goes along the bottom and output goes up the side
            - mark a dot for each pair and join them
            - x is horizontal and y is vertical
          followUpQuestion: How do you draw a function?
        - label: The shape shows the kind of rule
          wordings:
            - linear functions give lines and quadratics give parabolas
            - steady change makes a straight line
            - squaring makes a U-shaped curve
            - different formulas draw different shapes
          followUpQuestion: Why are some graphs straight and others bent?
        - label: Slope shows how fast the output changes
          wordings:
            - the gradient is the rate of change
            - steeper means it's changing faster
            - slope is rise over run
            - the tilt tells you how much y goes up for each step in x
          followUpQuestion: What does a steep graph mean?
      misconceptions:
        - wordings:
            - one input can give several different outputs
            - the same x can have two y values
            - a function returns many answers for one number
            - a function can give two outputs for the same input
          correction: A function gives exactly one output for each input, though different inputs may share an output.
        - wordings:
            - every function is a straight line
            - graphs of functions are always linear
            - a curve isn't a function
            - the graph of a function is always a straight line
          correction: Only linear functions have straight graphs, and many others curve.
        - wordings:
            - the x axis is vertical
            - the y axis runs along the bottom
            - y is the horizontal axis
          correction: By convention x runs horizontally and y runs vertically.
        - wordings:
            - two inputs can never share an output
            - every output must come from just one input
            - a steeper line has a smaller slope
            - two inputs can never give the same output
          correction: Different inputs may share an output, and a steeper line has a larger slope.
    searchPhrases: [what is f of x, how to read a graph, y equals mx plus c, slope of a line, plotting coordinates, linear and quadratic functions]
  - id: t151
    title: Right triangles and trigonometry
    category: other
    difficulty: 2
    prerequisiteIds: [t148]
    relatedIds: [t152, t150, t168]
    guideQuestions:
      - What makes this kind of triangle special, and what are its edges called?
      - Which ancient rule links their three lengths?
      - Which three quantities stay fixed when you enlarge it, and what do they depend on?
      - What could you find out about a tree without climbing it?
    keywords:
      - {term: angle, weight: 3, aliases: [90 degrees, degree]}
      - {term: hypotenuse, weight: 3, aliases: [longest side, long side]}
      - {term: Pythagoras, weight: 2, aliases: [Pythagorean, a squared, squared]}
      - {term: sine, weight: 3, aliases: [sin, sign, SOHCAHTOA]}
      - {term: cosine, weight: 2, aliases: [cos, cosign, tangent, tan]}
      - {term: ratio, weight: 2, aliases: [proportion, divided by, fraction]}
      - {term: opposite, weight: 2, aliases: [adjacent]}
      - {term: height, weight: 2, aliases: [tall, distance, how high]}
    referenceSummary: >-
      Trigonometry links a triangle's angles to its sides. A right triangle has one angle of ninety
      degrees, and facing it is the longest side, the hypotenuse. Pythagoras' theorem says that the
      squares of the two shorter sides add up to the square of the hypotenuse. Now pick one of the
      other angles. However much you enlarge the triangle, the ratio between any two sides stays the
      same. Sine is the opposite side divided by the hypotenuse, cosine is the adjacent side over
      the hypotenuse, and tangent is opposite over adjacent. So that angle and one length give you
      the rest. Stand ten metres from a tree, measure the angle to its top, and you can calculate
      its height without climbing.
    rubric:
      keyPoints:
        - label: The hypotenuse faces the right angle
          wordings:
            - the hypotenuse lies opposite the 90 degree angle
            - one corner is square and the longest side is across from it
            - a right triangle has a ninety degree corner
            - the long slanted side is called the hypotenuse
          followUpQuestion: Which side is the hypotenuse?
        - label: Pythagoras links the three sides
          wordings:
            - the square of the hypotenuse equals the sum of the other two squares
            - a squared plus b squared equals c squared
            - Pythagoras gives the third side if you know two
            - square the short sides and add them to get the long one squared
          followUpQuestion: How can two sides give you the third?
        - label: Sine, cosine and tangent are fixed ratios
          wordings:
            - the trigonometric ratios depend only on the angle
            - sine is opposite over hypotenuse and cosine is adjacent over hypotenuse
            - SOHCAHTOA tells you which sides to divide
            - the proportions stay the same however big the triangle is
          followUpQuestion: What does the sine of an angle tell you?
        - label: An angle and a length give unreachable distances
          wordings:
            - one acute angle and one side determine the remaining sides
            - you can work out a tree's height without climbing it
            - surveyors measure angles to calculate distances
            - look up at the top of a building and use tan to find how tall it is
          followUpQuestion: How would you measure a tower from the ground?
      misconceptions:
        - wordings:
            - Pythagoras works for any triangle
            - the theorem applies to all triangles
            - you don't need a right angle for Pythagoras
            - it holds for every triangle whatever the angles
          correction: Pythagoras' theorem holds only for triangles with a right angle.
        - wordings:
            - sine is adjacent over hypotenuse
            - cosine is opposite over hypotenuse
            - tangent is adjacent over opposite
            - sine is the adjacent side divided by the hypotenuse
          correction: Sine is opposite over hypotenuse, cosine is adjacent over hypotenuse, and tangent is opposite over adjacent.
        - wordings:
            - a bigger triangle has a bigger sine
            - the ratios grow when you enlarge the triangle
            - sine is a length
          correction: These are ratios that depend on the angle, not on the triangle's size.
        - wordings:
            - the hypotenuse is the shortest side
            - the hypotenuse is the smallest of the three
            - a triangle has two hypotenuses
          correction: The hypotenuse is the single longest side, facing the right angle.
    searchPhrases: [trig, sin cos tan, SOHCAHTOA, Pythagorean theorem, geometry of triangles, how to find a missing side]
  - id: t152
    title: Exponential growth and logarithms
    category: other
    difficulty: 2
    prerequisiteIds: [t150]
    relatedIds: [t153, t282, t099]
    guideQuestions:
      - What happens at each step, and how does that differ from steady growth?
      - Why does it take people by surprise, and where do you meet it?
      - What question does a logarithm answer?
      - Where do logarithms make huge ranges manageable?
    keywords:
      - {term: multiply, weight: 3, aliases: [percentage, factor, multiplication]}
      - {term: double, weight: 3, aliases: [twice]}
      - {term: linear, weight: 2, aliases: [add, straight line]}
      - {term: faster, weight: 2, aliases: [explode, shoot up, accelerate, quickly, rapidly]}
      - {term: compound interest, weight: 2, aliases: [bacteria, virus, population, interest, pandemic]}
      - {term: inverse, weight: 3, aliases: [opposite, reverse, undo, backwards]}
      - {term: power, weight: 2, aliases: [exponent, how many times]}
      - {term: scale, weight: 2, aliases: [decibel, Richter, earthquake, pH]}
    referenceSummary: >-
      Exponential growth happens when something is multiplied by the same factor at every step,
      whereas linear growth just adds the same amount. It looks slow at first, then gets faster and
      faster, because each increase builds on the last. If one cell doubles every hour, there are
      about a thousand after ten hours and a million after twenty. Compound interest works the same
      way. A logarithm is the inverse. It asks what power you must raise a base to in order to reach
      a number. Ten cubed is a thousand, so the base ten logarithm of a thousand is three. That
      turns enormous ranges into small steps, which is why we use a logarithmic scale for
      earthquakes and sound.
    rubric:
      keyPoints:
        - label: Each step multiplies instead of adding
          wordings:
            - the quantity increases by a constant factor per period
            - it keeps doubling two four eight sixteen
            - it grows by the same percentage each time
            - linear growth adds but this multiplies
          followUpQuestion: How is it different from steady growth?
        - label: It starts slowly and then soars
          wordings:
            - the rate of increase is proportional to the current amount
            - it looks flat at first then shoots up
            - the bigger it gets the faster it grows
            - bacteria or compound interest snowball into huge numbers
          followUpQuestion: Why does it surprise people?
        - label: A logarithm reverses it
          wordings:
            - a logarithm is the inverse of exponentiation
            - it asks how many times you multiply to reach a number
            - the log of a thousand is three because ten cubed is a thousand
            - logs work backwards to find the power
          followUpQuestion: What does the log of a thousand mean?
        - label: Log scales shrink huge ranges
          wordings:
            - logarithmic scales compress orders of magnitude
            - each step on the scale is ten times bigger
            - earthquakes and decibels are measured that way
            - logs squash giant numbers into manageable ones
          followUpQuestion: Why are earthquakes measured with logarithms?
      misconceptions:
        - wordings:
            - exponential just means very fast
            - it's fast right from the start
            - any rapid growth is exponential
            - exponential is just a word for growing quickly
          correction: Exponential means growing by a constant factor, which can look slow for a long time.
        - wordings:
            - exponential growth adds the same amount each time
            - it goes up by a fixed amount every step
            - exponential growth is a straight line
            - it grows by the same fixed amount every time
          correction: Adding a fixed amount is linear growth, while exponential growth multiplies.
        - wordings:
            - a logarithm is the same as a square root
            - taking a log just means dividing
            - the log of a thousand is a hundred
          correction: A logarithm finds the exponent, so the base ten log of a thousand is three.
        - wordings:
            - a logarithm is the same as an algorithm
            - logarithm means a set of computer steps
            - logs are a kind of algorithm
          correction: A logarithm is an exponent, and has nothing to do with an algorithm.
    searchPhrases: [what is a log, doubling time, exponents and powers, log scale, rice on a chessboard, what does exponential mean]
  - id: t153
    title: What a derivative is
    category: other
    difficulty: 3
    prerequisiteIds: [t150]
    relatedIds: [t154, t085, t324]
    guideQuestions:
      - What does a derivative measure, and how does it look on a graph?
      - How do you get from an average to the value at a single spot?
      - What does it tell you about a moving car?
      - How does it help you find the best or worst value?
    keywords:
      - {term: rate of change, weight: 3, aliases: [how fast, how quickly, rate]}
      - {term: slope, weight: 3, aliases: [gradient, steep, steepness]}
      - {term: instant, weight: 2, aliases: [instantaneous, moment, exact point, one point]}
      - {term: tangent, weight: 2, aliases: [touches, zoom in]}
      - {term: limit, weight: 2, aliases: [closer and closer, smaller and smaller, tiny, shrink]}
      - {term: speed, weight: 3, aliases: [velocity, speedometer]}
      - {term: maximum, weight: 2, aliases: [minimum, peak, optimise, highest, lowest]}
    referenceSummary: >-
      A derivative is a rate of change: it tells you how fast one quantity is changing at a
      particular instant. On a graph, it is the slope of the tangent, the straight line that follows
      the curve at that point. To find it, take two nearby points, work out the slope between them,
      then slide them closer and closer together. The value you approach, called the limit, is the
      derivative. For x squared, it comes out as two x. In a car, the derivative of distance
      travelled is your speed, the number on the dashboard right now. And because a smooth curve is
      flat at a maximum or minimum, looking for a derivative of zero helps you find the best
      outcome.
    rubric:
      keyPoints:
        - label: It is the rate of change at an instant
          wordings:
            - the derivative is the instantaneous rate of change of a function
            - it tells you how fast something is changing right now
            - how much the output moves when you nudge the input
            - it measures how quickly a quantity varies at one moment
          followUpQuestion: What does a derivative measure?
        - label: It is the slope of the curve
          wordings:
            - it equals the gradient of the tangent line
            - it's how steep the graph is at one point
            - zoom in until the curve looks straight and take the slope
            - the tilt of a line just touching the curve
          followUpQuestion: How does it show up on a graph?
        - label: It comes from shrinking the gap
          wordings:
            - take the limit as the interval approaches zero
            - bring two points closer and closer together
            - measure over a smaller and smaller step
            - divide a tiny change in y by a tiny change in x
          followUpQuestion: How can one point have a slope?
        - label: Speed is the derivative of distance
          wordings:
            - velocity is the derivative of position with respect to time
            - your speedometer shows a derivative
            - differentiate distance and you get speed
            - for a car it's how fast you're going
          followUpQuestion: What is a derivative in a moving car?
        - label: It is zero at peaks and troughs
          wordings:
            - setting the derivative to zero locates maxima and minima
            - at the top of a hill the slope is flat
            - you find the highest or lowest point where it's zero
            - it's used to optimise things like profit
          followUpQuestion: How does it reveal a maximum?
      misconceptions:
        - wordings:
            - the derivative is the area under the curve
            - differentiating adds up the area
            - a derivative gives the accumulated total
            - the derivative tells you the area underneath the graph
          correction: Area under a curve is the integral, while the derivative is the slope.
        - wordings:
            - it's the average speed over the whole trip
            - the derivative is total distance over total time
            - it's the overall average change
            - the derivative is the average rate over the whole journey
          correction: A derivative is the rate at one instant, not an average over an interval.
        - wordings:
            - a zero derivative means the function is zero
            - the derivative is the height of the graph
            - a high value means a big derivative
            - it tells you how high the graph is
          correction: The derivative measures steepness, so a curve can be high and flat at once.
        - wordings:
            - the derivative of a constant is one
            - a constant differentiates to itself
            - a horizontal line has infinite slope
          correction: A constant does not change, so its derivative is zero.
    searchPhrases: [differentiation, differential calculus, dy dx, rate of change, slope of a curve, calculus for beginners]
  - id: t154
    title: What an integral is
    category: other
    difficulty: 3
    prerequisiteIds: [t153]
    relatedIds: [t153, t145, t087]
    guideQuestions:
      - What does an integral give you, and how does it look on a graph?
      - How can simple shapes estimate it, and how does the estimate become exact?
      - What does it tell you about a car journey?
      - How is it tied to the other main idea of calculus?
    keywords:
      - {term: area, weight: 3, aliases: [space under, region under]}
      - {term: add up, weight: 3, aliases: [sum, total, accumulate, add]}
      - {term: rectangle, weight: 3, aliases: [slice, strip, piece]}
      - {term: limit, weight: 2, aliases: [thinner, infinitely, smaller and smaller, narrower]}
      - {term: distance, weight: 2, aliases: [how far]}
      - {term: speed, weight: 2, aliases: [velocity, how fast]}
      - {term: derivative, weight: 3, aliases: [differentiation, differentiate, antiderivative]}
      - {term: fundamental theorem, weight: 1, aliases: [reverse, opposite, inverse, undo]}
    referenceSummary: >-
      An integral is a way to add up something that keeps changing. On a graph, it is the area under
      a curve, with anything below the axis counted as negative. You can estimate it by cutting the
      region into narrow rectangles and totalling them. Make them thinner and thinner, and in the
      limit the estimate becomes exact. Imagine a car whose speed varies. Over each tiny moment,
      speed multiplied by time gives a tiny distance, so the integral of speed is the whole distance
      travelled. The fundamental theorem of calculus then provides a shortcut: integration reverses
      taking a derivative. Instead of summing countless strips, you find a function whose derivative
      is your curve, and see how much it changes from start to finish.
    rubric:
      keyPoints:
        - label: It is a total, seen as area under a curve
          wordings:
            - a definite integral is the signed area under a function
            - it adds up lots of little bits into a total
            - it's the space between the graph and the axis
            - it measures how much has accumulated
          followUpQuestion: What does an integral look like on a graph?
        - label: Ever thinner strips make it exact
          wordings:
            - it is the limit of a sum of rectangles as their width approaches zero
            - chop the shape into thin slices and add them
            - the narrower the strips the better the estimate
            - use infinitely many tiny pieces
          followUpQuestion: How do rectangles measure a curved shape?
        - label: Integrating speed gives distance
          wordings:
            - the integral of velocity over time is displacement
            - add up your speed at each moment to get how far you went
            - the area under a speed graph is distance
            - from the speedometer you can work out the miles travelled
          followUpQuestion: What do you get by integrating speed?
        - label: It reverses differentiation
          wordings:
            - the fundamental theorem of calculus makes integration and differentiation inverses
            - it's the opposite of a derivative
            - you find the antiderivative and subtract the end values
            - integrating undoes differentiating
          followUpQuestion: How are integrals and derivatives related?
      misconceptions:
        - wordings:
            - the integral is the slope of the curve
            - integrating tells you the rate of change
            - an integral measures steepness
            - the integral gives the gradient at a point
          correction: Slope is the derivative, while the integral is the accumulated total.
        - wordings:
            - an integral is only ever an approximation
            - you can never get the exact area
            - integrals are just rough estimates
          correction: The rectangles are an estimate, but their limit is exact.
        - wordings:
            - integrating speed gives acceleration
            - the integral of distance is speed
            - the area under a speed graph is acceleration
            - integrate velocity and you get acceleration
          correction: Integrating speed gives distance, and differentiating it gives acceleration.
        - wordings:
            - integrals cannot be negative
            - an integral is never negative
            - negative integrals are impossible
          correction: Area below the axis counts as negative, so an integral can be negative or zero.
    searchPhrases: [integration, area under a curve, integral calculus, antiderivatives, fundamental theorem of calculus, Riemann sums]
