id: internet
title: The internet
searchPhrases: [how the internet works, computer networking, how the web works, networking basics, world wide web, online technology, how websites work, digital literacy, internet infrastructure]
topics:
  - id: t316
    title: How the internet moves data
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t317, t318, t170]
    guideQuestions:
      - What is the internet physically, and what carries it between continents?
      - What is done to a photo before it is sent?
      - How does each part find its way to the right device?
      - What happens at the far end, and what if a part goes missing?
    keywords:
      - {term: network, weight: 2, aliases: [connected computers, linked computers]}
      - {term: cable, weight: 2, aliases: [fibre, undersea, wire]}
      - {term: packet, weight: 3, aliases: [chunk, small pieces, little pieces]}
      - {term: IP address, weight: 3, aliases: [address, I P]}
      - {term: router, weight: 3, aliases: [route, rooter, hop]}
      - {term: protocol, weight: 1, aliases: [TCP, shared rules, common rules]}
      - {term: reassemble, weight: 2, aliases: [back together, in order, rebuild, reconstruct]}
      - {term: resend, weight: 1, aliases: [resent, sent again, send it again, retransmit]}
    referenceSummary: >-
      The internet is a worldwide network of smaller networks, joined mostly by cable, including
      glass fibres under the oceans. When you send a photo, your device cuts it into small pieces,
      each called a packet. Every packet is labelled with the IP address of its destination, like
      an envelope. A router reads that label and passes it one step closer, then the next does the
      same. Packets can take different paths, so traffic can flow around a broken link, but they may
      arrive out of order. A shared protocol called TCP numbers them, which lets the receiver
      reassemble the photo and lets the sender resend anything that was lost. Because every machine
      follows the same rules, it all works in a fraction of a second with nobody in overall charge.
    rubric:
      keyPoints:
        - label: It is many networks joined mostly by cables
          wordings:
            - the internet is a network of networks linked by fibre optic cables
            - computers all over the world are connected by wires
            - signals travel as light through cables under the sea
            - your provider links you to lots of other networks
          followUpQuestion: What physically carries the data?
        - label: Data is split into packets
          wordings:
            - messages are divided into packets
            - your photo is chopped into small pieces
            - it gets broken into little chunks sent separately
            - like posting a book one page at a time
          followUpQuestion: Does a file travel in one piece?
        - label: Routers forward packets by IP address
          wordings:
            - routers forward each packet towards its destination IP address
            - every piece has an address on it like an envelope
            - they hop from router to router and can take different paths
            - machines along the way read the label and pass it on
          followUpQuestion: How does each piece know where to go?
        - label: The receiver reassembles them, and lost ones are resent
          wordings:
            - TCP reorders packets and retransmits those that are lost
            - at the other end they are put back together
            - the pieces are numbered so they can be rebuilt in order
            - if one goes missing it is sent again
          followUpQuestion: What happens when the pieces arrive?
      misconceptions:
        - wordings:
            - most internet traffic goes through satellites
            - data is beamed through space between continents
            - the internet is mostly wireless
            - your messages bounce off satellites to cross the ocean
            - data crosses the oceans mostly by satellite
          correction: Almost all traffic between continents travels through undersea fibre cables.
        - wordings:
            - a file travels in one piece along a dedicated line
            - you get your own direct wire to the other computer
            - the whole message is sent as a single block
            - all the packets follow the same fixed route
            - it is sent all in one piece
          correction: Data travels as separate packets over links shared with everyone else.
        - wordings:
            - everything passes through one central computer
            - one company owns and runs the internet
            - there is a main hub controlling all traffic
          correction: The internet is tens of thousands of independent networks that follow common protocols.
        - wordings:
            - the internet and the web are the same thing
            - the web is just another name for the internet
            - packets always arrive in order
          correction: The web is one service on the internet, whose packets can arrive in any order.
    searchPhrases: [packets and routers, what is an IP address, TCP IP, undersea cables, how does a message get sent online, what is the internet, packet switching]

  - id: t317
    title: What happens when you open a web page
    category: technology
    difficulty: 1
    prerequisiteIds: [t316]
    relatedIds: [t322, t320, t334]
    guideQuestions:
      - Which program do you use, and how does it turn a site's name into a location?
      - What does it contact, what does it send, and what does the padlock mean?
      - What kinds of file come back?
      - How do they become what you see?
    keywords:
      - {term: browser, weight: 3, aliases: [Chrome, Safari, Firefox]}
      - {term: DNS, weight: 2, aliases: [domain name system, D N S, phone book, IP address]}
      - {term: server, weight: 3, aliases: [host, remote computer]}
      - {term: request, weight: 3, aliases: [ask, HTTP]}
      - {term: encrypted, weight: 1, aliases: [HTTPS, encryption, secure]}
      - {term: HTML, weight: 2, aliases: [H T M L, markup]}
      - {term: CSS, weight: 1, aliases: [style sheet, styling, JavaScript]}
      - {term: render, weight: 2, aliases: [draw, display, screen, assemble]}
    referenceSummary: >-
      Opening a web page is a quick conversation between your browser and a distant computer. First
      the browser uses DNS, the internet's directory, to turn the site's name into a numerical IP
      address. Then it connects to the server at that address, usually over an encrypted link,
      which is what the padlock means. It sends a request for the page, and the server replies with
      HTML, a text file describing the content. That file points to others, so the browser also
      fetches images, CSS for the appearance and JavaScript for the behaviour. Finally it puts them
      together to render the page on your screen. A news site may need a hundred such files. So you
      never really go to a site, because a copy of it comes to you.
    rubric:
      keyPoints:
        - label: DNS turns the name into an address
          wordings:
            - the browser resolves the domain name to an IP address using DNS
            - it looks up the site's name in a kind of phone book
            - the address you type is turned into a number
            - first it has to find which computer the site lives on
          followUpQuestion: How does your device find the site?
        - label: The browser sends a request to the server
          wordings:
            - the browser opens a secure connection and sends an HTTP request
            - it asks the server for the page
            - your device contacts the computer hosting the site
            - a message goes over an encrypted link saying which page you want
          followUpQuestion: What does your browser say, and to whom?
        - label: The server sends back the page's files
          wordings:
            - the server responds with HTML CSS JavaScript and images
            - it sends back the code and pictures for the page
            - you download files for the text the styling and the interactive bits
            - the reply contains the content and links to more things to fetch
          followUpQuestion: What comes back?
        - label: The browser builds and draws the page
          wordings:
            - the browser parses the files and renders the page
            - it puts everything together and shows it on your screen
            - your device reads the code and draws the layout
            - the pieces are assembled into what you see
          followUpQuestion: How do those files become something you can read?
      misconceptions:
        - wordings:
            - the server sends a finished picture of the page
            - the page arrives as one ready made image
            - you are watching a live view of the other computer
            - the server sends the page as one finished image
          correction: The server sends code and files, and your browser builds the page from them.
        - wordings:
            - every page comes from Google
            - the browser is the same as the search engine
            - Google stores all the websites and sends them to you
          correction: A browser fetches pages directly from each site's servers; a search engine only helps you find them.
        - wordings:
            - the padlock means the site is trustworthy
            - HTTPS proves the website is not a scam
            - a lock icon guarantees an honest site
            - the padlock proves the site is legitimate
            - with a padlock it cannot be a scam
          correction: The padlock means that the connection is encrypted, and fraudulent sites can have one too.
        - wordings:
            - the browser hosts websites
            - the browser contains every site
            - websites live inside your browser
          correction: Pages are kept on servers, and the browser fetches copies when you ask.
    searchPhrases: [what happens when you type a URL, how browsers work, HTTP and HTTPS, HTML CSS and JavaScript, what is a web server, how websites load, web development basics]

  - id: t318
    title: How Wi-Fi and mobile networks work
    category: technology
    difficulty: 2
    prerequisiteIds: [t316]
    relatedIds: [t319, t095, t168]
    guideQuestions:
      - What carries information through the air, and how is it written onto that?
      - What does your phone talk to at home, and what outdoors?
      - How does a call survive a train journey, and how does the data travel onwards?
      - Why does the connection get weak or slow?
    keywords:
      - {term: radio waves, weight: 3, aliases: [radio, electromagnetic, microwaves]}
      - {term: bits, weight: 1, aliases: [ones and zeros, zeros and ones, binary, encode]}
      - {term: router, weight: 3, aliases: [access point, hub, rooter]}
      - {term: mast, weight: 3, aliases: [tower, base station, antenna]}
      - {term: handover, weight: 2, aliases: [hand over, hand off, handed, switches, passed to the next]}
      - {term: cable, weight: 2, aliases: [fibre, broadband, wire]}
      - {term: frequency, weight: 1, aliases: [band, channel, gigahertz]}
      - {term: range, weight: 2, aliases: [distance, walls, far away, coverage]}
    referenceSummary: >-
      Wi-Fi and mobile networks both send data through the air as radio waves, which are varied in
      tiny ways to represent bits. With Wi-Fi, your phone talks to a router a few metres away. On a
      mobile network it talks to a mast, which may be kilometres off and serves an area called a
      cell. As you travel, a handover passes you from one cell to the next, so your call continues.
      In both cases only that first hop is usually wireless, and the rest of the journey goes by
      cable. A higher frequency generally has room for more data but a shorter range, and is more
      easily blocked by walls. Everyone nearby also shares the same airwaves. That is why your
      connection fades in the garden and crawls in a packed stadium.
    rubric:
      keyPoints:
        - label: Both send data as radio waves
          wordings:
            - data is modulated onto radio waves
            - ones and zeros are sent through the air as invisible signals
            - your phone is a tiny two way radio
            - antennas wiggle electromagnetic waves to carry information
          followUpQuestion: What actually travels through the air?
        - label: Wi-Fi reaches a nearby router, which is wired onwards
          wordings:
            - Wi-Fi is a short range link to an access point with a wired connection
            - at home your phone talks to the router
            - the box in your house plugs into broadband
            - only the last few metres are wireless and the rest is cable
          followUpQuestion: Where does your data go first at home?
        - label: Mobile networks pass you between masts
          wordings:
            - cellular networks hand devices over between base stations
            - outside your phone connects to a nearby tower
            - the country is divided into cells each with a mast
            - as you move you get switched to the next tower
          followUpQuestion: How do you stay connected while travelling?
        - label: Distance, obstacles and crowds limit speed
          wordings:
            - frequency attenuation and congestion limit range and throughput
            - walls and distance weaken the signal
            - it slows down when lots of people share it
            - higher frequencies are faster but do not reach as far
          followUpQuestion: Why is the signal sometimes poor?
      misconceptions:
        - wordings:
            - phones normally connect straight to satellites
            - mobile signal comes from space
            - your calls bounce off a satellite
            - your phone talks directly to a satellite
          correction: Ordinary mobile service uses masts on the ground, linked mostly by cable.
        - wordings:
            - Wi-Fi is the same thing as the internet
            - full Wi-Fi bars guarantee fast internet
            - the router creates the internet
            - Wi-Fi is just another word for the internet
            - Wi-Fi and the internet are the same
          correction: Wi-Fi only links you to the router, which needs its own connection to the internet.
        - wordings:
            - Wi-Fi uses sound waves
            - the signals are radioactive
            - 5G radiation damages your DNA
          correction: Both use low-energy radio waves, which are not sound and cannot break the bonds in DNA.
        - wordings:
            - 5G spreads viruses
            - 5G masts caused covid
            - phone signals give you coronavirus
          correction: Viruses cannot travel on radio waves.
    searchPhrases: [how does wifi work, what is 5G, cell towers, why is my wifi slow, wireless networks, how mobile phones work, wifi versus mobile data]

  - id: t319
    title: What the cloud is
    category: technology
    difficulty: 2
    prerequisiteIds: [t316, t317]
    relatedIds: [t320, t313, t314]
    guideQuestions:
      - Where are your photos really when they are in the cloud, and how do you reach them?
      - Who owns the machines, and on what terms do businesses use them?
      - What happens when demand jumps or one machine breaks?
      - What are the drawbacks?
    keywords:
      - {term: server, weight: 3, aliases: [someone else's computer, remote computer, other people's computers]}
      - {term: data centre, weight: 3, aliases: [datacenter, warehouse, huge buildings]}
      - {term: internet, weight: 2, aliases: [online, connection]}
      - {term: provider, weight: 2, aliases: [Amazon, Google, Microsoft, AWS]}
      - {term: rent, weight: 3, aliases: [pay for what, pay as you go, subscription, hire]}
      - {term: scale, weight: 2, aliases: [scalable, add more, extra capacity, elastic]}
      - {term: copies, weight: 1, aliases: [backup, backed up, redundancy, replicate]}
      - {term: outage, weight: 2, aliases: [goes down, downtime, privacy, security]}
    referenceSummary: >-
      The cloud means using someone else's computers over the internet. When you save a photo
      there, it sits on a server in a data centre, a huge building full of machines, which is why
      you can reach it from any device. A provider such as Amazon, Microsoft or Google runs the
      equipment and divides it among many customers. Businesses rent storage and computing power
      instead of buying their own, and pay for what they use. That lets them scale quickly, so a
      shop can add machines for a big sale and drop them afterwards. Copies are kept in several
      places in case one fails. The catch is dependence. You need a connection, you trust another
      company with your data, and a single outage can take down thousands of services at once.
    rubric:
      keyPoints:
        - label: It is remote computers reached over the internet
          wordings:
            - the cloud is servers in data centres accessed over the internet
            - it is really just someone else's computer
            - your files sit in a giant warehouse full of machines
            - things are stored online so you can get them from any device
          followUpQuestion: Where is your data physically?
        - label: You rent instead of owning
          wordings:
            - providers sell storage and computing on demand
            - companies rent from Amazon Google or Microsoft
            - you pay for what you use like electricity
            - there is no need to buy and look after your own hardware
          followUpQuestion: Why would a business not buy its own machines?
        - label: It scales quickly and keeps spare copies
          wordings:
            - elastic scaling and replication provide capacity and resilience
            - you can add more machines in minutes when it gets busy
            - your data is backed up in several places
            - if one server breaks another takes over
          followUpQuestion: How does it cope with a rush or a breakdown?
        - label: You depend on the provider and a connection
          wordings:
            - risks include outages privacy and vendor lock in
            - without internet you cannot get to your stuff
            - you are trusting another company with your data
            - when it goes down lots of sites stop working
          followUpQuestion: What do you give up?
      misconceptions:
        - wordings:
            - the data floats in the air
            - the cloud is up in the sky on satellites
            - it is not stored anywhere physical
            - your photos hover somewhere in the sky
            - your files are not on any physical computer
            - it is stored on satellites
          correction: Cloud data sits on physical drives in buildings on the ground.
        - wordings:
            - nothing in the cloud can ever be lost
            - the cloud is completely safe from hackers
            - the cloud never goes down
            - data in the cloud is impossible to lose
          correction: Outages, breaches and accidental deletions still happen.
        - wordings:
            - the cloud is only for storing files
            - it is nothing but photo backup
            - the cloud cannot run programs
          correction: The cloud also runs applications, databases and most large websites.
        - wordings:
            - bad weather disrupts the cloud
            - rain clouds affect your files
            - the cloud is made of water vapour
          correction: The name is only a metaphor for servers in data centres.
    searchPhrases: [cloud computing, where are my photos stored, what is AWS, data centres, iCloud and Google Drive, cloud storage, software as a service]

  - id: t320
    title: How search engines work
    category: technology
    difficulty: 2
    prerequisiteIds: [t317]
    relatedIds: [t321, t313, t332]
    guideQuestions:
      - How are pages discovered in the first place?
      - What is built in advance so that answers come instantly?
      - What happens to the words you type, and what decides which page comes top?
      - How does the company earn money?
    keywords:
      - {term: crawler, weight: 3, aliases: [crawl, spider, bot, robot]}
      - {term: link, weight: 3, aliases: [hyperlink, backlink]}
      - {term: index, weight: 3, aliases: [catalogue, database, library]}
      - {term: query, weight: 2, aliases: [keyword, match]}
      - {term: rank, weight: 3, aliases: [PageRank, order, sort, score]}
      - {term: relevance, weight: 2, aliases: [relevant, useful, quality]}
      - {term: location, weight: 1, aliases: [freshness, recent, where you are]}
      - {term: advert, weight: 1, aliases: [ads, advertising, sponsored, advertiser]}
    referenceSummary: >-
      A search engine finds pages in three stages. First a program called a crawler roams the web,
      following each link and copying what it finds. Next the pages go into an index, which lists
      where every word appears, like the back of a book. So when you type a query, the engine looks
      in its own index rather than the live web, and that is why it answers so fast. Finally it has
      to rank the matches. It weighs their relevance to your words, whether respected sites point
      to them, how fresh they are, and your location. Ask for pizza, for example, and nearby
      restaurants come first. The service is free because companies pay to place an advert beside
      the results. The top answer is a best guess, not a guarantee of truth.
    rubric:
      keyPoints:
        - label: Crawlers discover pages by following links
          wordings:
            - web crawlers discover pages by following hyperlinks
            - bots go from site to site reading everything
            - little programs called spiders roam the web
            - it constantly scans pages and follows their links
          followUpQuestion: How does it learn that a page exists?
        - label: Your search looks in a ready-made index
          wordings:
            - queries are matched against an inverted index
            - it keeps a giant catalogue of which words are on which pages
            - you are searching its stored copy rather than the live web
            - it is like the index at the back of a book
          followUpQuestion: How can it answer in under a second?
        - label: Results are ranked by relevance and authority
          wordings:
            - ranking combines relevance link authority freshness and location
            - pages that lots of good sites link to come higher
            - an algorithm sorts the matches to put the most useful first
            - it scores how well each page fits your words and where you are
          followUpQuestion: What decides the order?
        - label: Adverts pay for it
          wordings:
            - revenue comes from sponsored results sold separately from organic ones
            - companies pay to show ads at the top
            - it is free because of advertising
            - businesses bid to appear next to certain searches
          followUpQuestion: Who pays for the service?
      misconceptions:
        - wordings:
            - it searches the whole live internet when you press enter
            - Google visits every website in real time for each search
            - it can see everything on the internet
            - it scans the entire web live each time you search
          correction: It searches an index built earlier, which covers only part of the web.
        - wordings:
            - the top result is always the most accurate
            - Google fact checks every result
            - people choose the order of results by hand
          correction: Software ranks pages by signals of relevance and quality, which do not guarantee truth.
        - wordings:
            - sites pay Google to rank higher in the normal results
            - all the results are paid for
            - you have to pay to be listed
            - companies buy their place in the organic results
            - the top results are whoever paid the most
          correction: Payment buys labelled adverts; the ordinary results are ranked separately.
        - wordings:
            - stuffing guarantees first place
            - keyword stuffing works best
            - results are alphabetical
          correction: Engines rank pages by many signals and penalise keyword stuffing.
    searchPhrases: [how Google works, PageRank, SEO basics, web crawlers, how results are ranked, get my site on Google, search engine optimisation]

  - id: t321
    title: How social media feeds choose posts
    category: technology
    difficulty: 3
    prerequisiteIds: [t317]
    relatedIds: [t332, t324, t255]
    guideQuestions:
      - What decides the order of your feed, and what does it record about you?
      - How does it use that, and other people's habits, to pick the next post?
      - What is it trying to maximise, and why does that pay?
      - What side effects can follow?
    keywords:
      - {term: algorithm, weight: 3, aliases: [recommendation system, recommender, machine learning]}
      - {term: watch, weight: 3, aliases: [click, comment, linger, pause]}
      - {term: predict, weight: 2, aliases: [prediction, guess, estimate, likely]}
      - {term: similar, weight: 1, aliases: [people like you, same tastes, same interests]}
      - {term: rank, weight: 2, aliases: [score, top, sort]}
      - {term: engagement, weight: 3, aliases: [engage, attention, scrolling, hooked]}
      - {term: advertising, weight: 2, aliases: [ads, advert, advertiser]}
      - {term: outrage, weight: 2, aliases: [anger, angry, extreme, echo chamber, filter bubble, misinformation]}
    referenceSummary: >-
      A feed is chosen by an algorithm that sorts thousands of possible posts just for you. It
      records what you watch, like, share and skip, and compares you with similar users. From that
      it tries to predict how you will react to each post, then uses those scores to rank them. The
      main goal is usually engagement, because the longer you stay, the more advertising the
      platform can sell. Linger on one cooking video, for example, and you get more, which gives it
      further evidence and creates a feedback loop. But what holds attention is not always what is
      true or good for you, so outrage can spread easily and your view may narrow, although
      researchers dispute how much. Your feed reflects what you react to, not what the world is like.
    rubric:
      keyPoints:
        - label: The platform records your behaviour
          wordings:
            - the system collects signals such as watch time likes and shares
            - it tracks what you click on and what you skip
            - even pausing on a video tells it something
            - the app learns your interests from everything you do
          followUpQuestion: What does the app know about you?
        - label: An algorithm predicts your reaction and ranks posts
          wordings:
            - a model predicts engagement for each candidate and ranks by score
            - it guesses what you will like and puts that at the top
            - it shows you things that similar people enjoyed
            - posts are sorted for you rather than shown newest first
          followUpQuestion: How does it pick among thousands of posts?
        - label: It maximises engagement to sell adverts
          wordings:
            - platforms optimise engagement because revenue comes from advertising
            - the goal is to keep you scrolling
            - the longer you stay the more ads you see
            - your attention is how they make money
          followUpQuestion: What is the platform aiming for, and why?
        - label: Feedback loops can narrow your view and reward outrage
          wordings:
            - feedback loops can amplify divisive content and create filter bubbles
            - you get more and more of the same and end up in an echo chamber
            - posts that make people angry spread further
            - shocking or false stuff gets boosted because it gets reactions
          followUpQuestion: What can go wrong when attention is the goal?
      misconceptions:
        - wordings:
            - the feed shows everything in the order it was posted
            - everyone sees the same posts
            - you see every post from everyone you follow
            - posts simply appear in chronological order
          correction: Most feeds are filtered and ranked differently for each person.
        - wordings:
            - the app secretly listens through your microphone
            - your phone records your conversations to pick posts
            - it knows because it hears you talking
            - your phone eavesdrops on you
          correction: There is no good evidence of routine listening; behavioural data explains the uncanny guesses.
        - wordings:
            - only likes affect your feed
            - if you never press like it learns nothing
            - just watching does not count
            - it only learns from what you like or comment on
          correction: Watch time, pauses and skips are among the strongest signals.
        - wordings:
            - staff handpick the posts for you
            - a human editor chooses your feed
            - the posts are picked completely at random
          correction: Software ranks the posts by predicting how you will react.
    searchPhrases: [TikTok algorithm, Instagram feed, YouTube recommendations, echo chambers, why can't I stop scrolling, attention economy, recommendation systems]

  - id: t322
    title: How DNS finds a website
    category: technology
    difficulty: 3
    prerequisiteIds: [t316, t317]
    relatedIds: [t319, t331, t334]
    guideQuestions:
      - What does DNS convert, and into what?
      - Who does the asking on your device's behalf?
      - Which three levels are consulted, in what order?
      - Why is it quicker the second time, and why do changes take a while to appear?
    keywords:
      - {term: domain name, weight: 3, aliases: [domain, name, URL]}
      - {term: IP address, weight: 3, aliases: [I P, numerical address, number]}
      - {term: resolver, weight: 2, aliases: [recursive, internet provider, ISP]}
      - {term: root, weight: 2, aliases: [route server, top of the hierarchy]}
      - {term: top level, weight: 2, aliases: [TLD, dot com, com]}
      - {term: authoritative, weight: 2, aliases: [own server, official record, authority]}
      - {term: cache, weight: 3, aliases: [cash, remember, saved, stored]}
      - {term: expire, weight: 1, aliases: [time to live, TTL, time limit]}
    referenceSummary: >-
      DNS is the internet's directory. It turns a domain name that people can remember into the IP
      address that computers need. Your device hands the question to a resolver, often run by your
      internet provider. If that doesn't know, it works down a hierarchy. It asks a root server,
      which points to the servers for the top level, such as dot com. Those point to the site's
      authoritative server, which holds the actual record and gives the answer. Your browser can
      then connect. To save time, answers are kept in a cache until they expire, so most lookups
      skip those steps, and that is also why a change can take hours to reach everyone. Because the
      work is shared out, no single machine has to know every name.
    rubric:
      keyPoints:
        - label: DNS turns names into IP addresses
          wordings:
            - the domain name system maps domain names to IP addresses
            - it is the phone book of the internet
            - people remember names but computers need numbers
            - it translates what you type into the server's address
          followUpQuestion: What problem does DNS solve?
        - label: A resolver does the lookup for you
          wordings:
            - a recursive resolver performs the lookup for the client
            - your device asks a server at your internet provider
            - a helper goes off and asks around on your behalf
            - the question goes to a resolver which hunts down the answer
          followUpQuestion: Whom does your device ask first?
        - label: It asks root, top-level and authoritative servers in turn
          wordings:
            - it queries the root then the top level domain then the authoritative name server
            - the root points to dot com which points to the site's own server
            - each level tells it who to ask next
            - it works down a hierarchy until it reaches the one with the real record
          followUpQuestion: Where does the resolver go if it doesn't know?
        - label: Answers are cached until they expire
          wordings:
            - responses are cached for their time to live
            - it remembers the answer so next time is faster
            - saved copies mean changes take a while to spread
            - your computer stores the result for a bit and skips the lookup
          followUpQuestion: Does the whole search happen every time?
      misconceptions:
        - wordings:
            - one central server holds every name
            - the root server knows every website's address
            - there is a single master list of all sites
            - one giant central computer has the whole list
          correction: DNS is distributed, and root servers only point to the servers for each top-level domain.
        - wordings:
            - DNS stores the website itself
            - the DNS server sends you the web page
            - DNS is a search engine
            - the DNS server hosts the website's files
          correction: DNS supplies only the address; the page then comes from the web server.
        - wordings:
            - the full lookup happens on every single visit
            - it always has to ask the root first
            - DNS changes reach everyone instantly
          correction: Cached answers are reused until they expire, which skips steps and delays changes.
        - wordings:
            - DNS stands for digital network service
            - DNS means data network security
            - DNS is short for dynamic network system
          correction: DNS stands for Domain Name System.
    searchPhrases: [domain name system, how domain names work, name servers, DNS lookup, what is a DNS error, DNS propagation, phone book of the internet]
