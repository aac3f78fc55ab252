id: security-and-crypto
title: Security and cryptocurrency
searchPhrases: [cybersecurity, stay safe online, cryptography, understand crypto, online privacy, information security, avoid getting hacked, blockchain and cryptocurrency, computer security, protect my accounts]
topics:
  - id: t330
    title: Passwords and two-factor sign-in
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t331, t333, t334]
    guideQuestions:
      - How do criminals usually get hold of a password?
      - What makes one hard to break?
      - Why shouldn't two accounts share one, and what tool makes that practical?
      - What does the second step ask for, and why does it help?
    keywords:
      - {term: guess, weight: 2, aliases: [crack, brute force]}
      - {term: leak, weight: 2, aliases: [breach, stolen, steal, hacked]}
      - {term: long, weight: 3, aliases: [longer, length, passphrase, random words]}
      - {term: unique, weight: 3, aliases: [reuse, different password, same password, different one, same one]}
      - {term: manager, weight: 2, aliases: [vault, keychain]}
      - {term: code, weight: 3, aliases: [authenticator, text message, security key, fingerprint]}
      - {term: phone, weight: 2, aliases: [device, something you have]}
    referenceSummary: >-
      A password proves who you are with something you know, so anyone who learns it can pose as
      you. Criminals use software to guess common ones, or simply take them from a leak at a
      website. A good password is therefore long and unpredictable, such as four random words. It
      should also be unique, because thieves try each stolen password on other sites, so a breach at
      a shop could open your email. A password manager solves that by creating and remembering them
      for you. Two-factor sign-in adds a second kind of proof, usually something you have, such as a
      code from an app on your phone. Then the password alone is not enough. You can still be tricked
      into handing a code over, but together these habits stop most attacks.
    rubric:
      keyPoints:
        - label: Passwords get guessed or stolen
          wordings:
            - attackers obtain passwords through brute force breaches and phishing
            - computers can try billions of guesses
            - websites get hacked and the logins leak
            - criminals try common ones or trick you into typing yours
          followUpQuestion: How would someone get your password?
        - label: Length and unpredictability make one strong
          wordings:
            - strength comes from length and randomness
            - the longer it is the harder it is to crack
            - use a phrase of several random words
            - avoid obvious things like birthdays and pets' names
          followUpQuestion: What makes a password strong?
        - label: Use a different one everywhere, with a manager
          wordings:
            - unique passwords stored in a manager prevent credential stuffing
            - if you reuse one a single leak opens all your accounts
            - have a different password for every site
            - let a password manager create and remember them
          followUpQuestion: Why is reuse dangerous, and how can you avoid it?
        - label: A second factor makes a stolen password insufficient
          wordings:
            - two factor authentication combines something you know with something you have
            - you also enter a code from your phone
            - even if they have your password they still cannot get in
            - an authenticator app or fingerprint acts as a second lock
          followUpQuestion: What stops a thief who already has your password?
      misconceptions:
        - wordings:
            - one strong password is safe to use everywhere
            - reusing a password is fine if it is complicated
            - you only need one good password for all sites
            - a really strong password can be reused on every account
          correction: One breach exposes a reused password however strong it is.
        - wordings:
            - a short password is strong if it has symbols
            - swapping letters for numbers makes it uncrackable
            - symbols matter more than length
            - a short password with special characters beats a long one
          correction: Cracking tools try common substitutions, so length and randomness matter more.
        - wordings:
            - two factor makes you impossible to hack
            - with two factor your account is completely safe
            - two factor just means having two passwords
          correction: It adds a different kind of proof, which greatly lowers the risk, but codes can still be phished.
        - wordings:
            - change passwords monthly
            - rotate passwords weekly
            - passwords should expire
          correction: Forced changes encourage weak patterns, so change a password when it may have been exposed.
    searchPhrases: [strong passwords, two factor authentication, what is 2FA, password managers, keep my accounts safe, authenticator apps, how passwords get hacked]

  - id: t331
    title: Phishing and malware
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t332, t333, t255]
    guideQuestions:
      - How does a phishing attempt reach you, and what does it claim to be?
      - What does it push you to do, what feeling does it use, and what is it after?
      - What is malware, and what can it do to your files?
      - Which habits protect you?
    keywords:
      - {term: email, weight: 3, aliases: [message, text, e mail]}
      - {term: pretend, weight: 3, aliases: [fake, impersonate, pose as, disguise, trick]}
      - {term: link, weight: 3, aliases: [click, attachment]}
      - {term: urgent, weight: 2, aliases: [urgency, panic, pressure, rush, fear]}
      - {term: password, weight: 2, aliases: [login, credentials, card details, bank details, personal information]}
      - {term: malicious software, weight: 2, aliases: [virus, harmful software, spyware, trojan, bad software, harmful program]}
      - {term: ransomware, weight: 2, aliases: [ransom, lock your files, hostage]}
      - {term: update, weight: 2, aliases: [up to date, patch, backup, antivirus]}
    referenceSummary: >-
      Phishing is a con in which criminals pretend to be someone you trust. An email or text may
      claim to come from your bank and sound urgent, because frightened people act before they
      think. It pushes you to follow a link to a lookalike site, where you give away your password
      or card number. Malware is malicious software, and it often arrives the same way, hidden in an
      attachment or a download. Once running, it can spy on you or steal data, and ransomware
      scrambles your files and demands payment. Both usually depend on fooling a person. So pause,
      check the sender, and contact the company through an address that you already know. Install
      each update, use two-factor sign-in and keep backups, so that one slip is not a disaster.
    rubric:
      keyPoints:
        - label: Phishing impersonates someone you trust
          wordings:
            - phishing is social engineering that impersonates a trusted organisation
            - you get a fake email that looks like it is from your bank
            - scammers pretend to be a delivery firm or your boss
            - a text is dressed up to seem genuine
          followUpQuestion: Who does the message claim to be from?
        - label: It rushes you into giving up details
          wordings:
            - urgency drives victims to enter credentials on a fraudulent site
            - it says your account will be closed unless you act now
            - you click a link and type your password into a copycat page
            - they make you panic so you hand over card details
          followUpQuestion: What does it want you to do, and why so quickly?
        - label: Malware is software that spies, steals or locks files
          wordings:
            - malware is malicious software including viruses spyware and ransomware
            - opening a dodgy attachment installs a harmful program
            - it can lock your files and demand money
            - a virus gets on your computer and steals your data
          followUpQuestion: What can malware do once it is on your device?
        - label: Checking, updates and backups protect you
          wordings:
            - verify through a separate channel patch software and keep backups
            - check the sender and go to the real website yourself
            - do not click on links you were not expecting
            - keep your devices up to date and turn on two factor
          followUpQuestion: What should you do with a suspicious message?
      misconceptions:
        - wordings:
            - scam emails always have bad spelling
            - phishing is always easy to spot
            - only stupid people fall for it
            - you can always tell by the typos
            - you can always spot them by the poor grammar
          correction: Many scams are polished and personalised, and experts are fooled too.
        - wordings:
            - Macs and phones cannot get malware
            - antivirus stops every attack
            - with antivirus you are completely safe
            - Macs are immune to viruses
          correction: Any device can be attacked, and no software catches every threat.
        - wordings:
            - if it shows a name I know it must be real
            - the sender's name cannot be faked
            - an official logo proves it is genuine
          correction: Names, logos and caller IDs are easy to forge, and real accounts can be hijacked.
        - wordings:
            - nobody would target me
            - ordinary people are never targets
            - only celebrities get hacked
          correction: Most attacks are sent automatically to millions of ordinary people.
    searchPhrases: [scam emails, how to spot a scam, computer viruses, ransomware, how people get hacked, social engineering, fake text messages]

  - id: t332
    title: How you are tracked online
    category: technology
    difficulty: 2
    prerequisiteIds: [t317]
    relatedIds: [t333, t321, t327]
    guideQuestions:
      - What does a site save on your device to recognise you?
      - Who can follow you from site to site, and how, even if you delete that?
      - What is gathered, what is built from it, and how does it earn money?
      - How can you limit it?
    keywords:
      - {term: cookie, weight: 3, aliases: [small file, little file]}
      - {term: third party, weight: 2, aliases: [pixel, other companies, Facebook, Google]}
      - {term: fingerprinting, weight: 2, aliases: [finger print, IP address, screen size]}
      - {term: location, weight: 1, aliases: [GPS, where you go, where you are]}
      - {term: profile, weight: 3, aliases: [picture of you, interests, dossier, browsing history]}
      - {term: advertising, weight: 3, aliases: [ads, advert, advertiser]}
      - {term: broker, weight: 1, aliases: [sell, sold, auction]}
      - {term: block, weight: 2, aliases: [blocker, reject, privacy settings, VPN, permissions]}
    referenceSummary: >-
      Online tracking is the linking of your actions over time to work out who you are and what you
      want. The classic tool is a cookie, a small file that lets a site recognise your browser. When
      the same third party has code on thousands of sites, it can follow you between them. Even
      without cookies, fingerprinting identifies your device from details such as its screen and
      fonts, and apps may report your location. All this builds a profile, which is used to target
      advertising or is traded by a data broker. That is why shoes you looked at once follow you for
      weeks. You can block trackers, refuse optional cookies and limit app permissions. Private
      browsing mainly clears traces from your own device, so it does not make you anonymous.
    rubric:
      keyPoints:
        - label: Cookies let sites recognise you
          wordings:
            - cookies store an identifier in your browser
            - websites leave a little file on your device
            - a tag lets the site know it is you again
            - cookies remember your visits and logins
          followUpQuestion: How does a site know that you have been before?
        - label: Third parties and fingerprinting follow you across sites
          wordings:
            - third party trackers and device fingerprinting enable cross site tracking
            - the same ad company has hidden code on loads of sites
            - your screen size fonts and IP address give you away
            - invisible pixels and apps report what you do and where you go
          followUpQuestion: How are you recognised on a completely different site?
        - label: Profiles are used to target adverts and are sold
          wordings:
            - behavioural profiles are used for targeted advertising and traded by brokers
            - they build a picture of your interests to show you ads
            - that is why shoes you looked at follow you around
            - companies make money selling your data
          followUpQuestion: Why does anyone want this information?
        - label: You can reduce it, though not entirely
          wordings:
            - tracker blocking and restricted permissions reduce exposure
            - reject cookies and use an ad blocker
            - turn off location for apps that do not need it
            - a privacy browser helps but incognito does not hide you
          followUpQuestion: What can you do about it?
      misconceptions:
        - wordings:
            - incognito mode makes you anonymous
            - private browsing hides you from websites and your provider
            - nobody can track you in a private window
            - incognito keeps you completely hidden
            - incognito stops websites from tracking you
          correction: Private mode clears local history and cookies, but sites and networks can still see you.
        - wordings:
            - a VPN stops all tracking
            - with a VPN you are completely invisible
            - deleting cookies makes you untraceable
            - a VPN makes you totally anonymous
            - clear your cookies and they cannot follow you
          correction: Logins and fingerprinting can still identify you after you hide your address or clear cookies.
        - wordings:
            - cookies are viruses
            - cookies are programs that read your files
            - cookies infect your computer
          correction: A cookie is a small piece of text that cannot run or read anything.
        - wordings:
            - free apps collect nothing about you
            - you are only tracked when logged in
            - logging out stops all tracking
          correction: Cookies, fingerprints and app identifiers work whether or not you are signed in.
    searchPhrases: [what are cookies, why do ads follow me, online privacy, does incognito work, data brokers, targeted advertising, do I need a VPN, browser fingerprinting]

  - id: t333
    title: How encryption works
    category: technology
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t334, t317, t105]
    guideQuestions:
      - What is done to a message, and what does a snooper see?
      - What two things does the process need, and which must be kept hidden?
      - How is the message recovered, and why can't an attacker just try everything?
      - Where do you rely on it every day?
    keywords:
      - {term: scramble, weight: 3, aliases: [jumble, encode, secret code, mix up]}
      - {term: ciphertext, weight: 2, aliases: [cipher text, gibberish, unreadable, nonsense]}
      - {term: algorithm, weight: 2, aliases: [cipher, maths, mathematical, formula, AES]}
      - {term: key, weight: 3, aliases: [secret number, shared secret]}
      - {term: decrypt, weight: 3, aliases: [decryption, unscramble, unlock, decode, turn it back]}
      - {term: brute force, weight: 2, aliases: [guess, combinations, billions of years, possibilities]}
      - {term: end to end, weight: 1, aliases: [WhatsApp, messaging apps, Signal]}
      - {term: banking, weight: 1, aliases: [HTTPS, padlock, shopping, card details]}
    referenceSummary: >-
      Encryption is a way to scramble information so that only the intended reader can understand
      it. An algorithm combines your message with a key, a secret number, to produce ciphertext that
      looks like gibberish. Anyone can intercept that, but only someone with the right key can
      decrypt it. Julius Caesar simply shifted each letter along the alphabet, which is easy to
      break because there are so few shifts to try. Modern methods are public, yet they have so many
      possible keys that brute force would take longer than the age of the universe. You rely on
      this for online banking, and in end to end messaging, where even the app's maker cannot read
      your chats. So attackers usually go after the key or the device instead of the maths.
    rubric:
      keyPoints:
        - label: It scrambles data so that outsiders cannot read it
          wordings:
            - encryption transforms plaintext into unreadable ciphertext
            - it jumbles your message into gibberish
            - anyone who intercepts it just sees nonsense
            - it is like putting a letter in a locked box
          followUpQuestion: What would an eavesdropper see?
        - label: An algorithm and a secret key lock and unlock it
          wordings:
            - a cipher uses a secret key to encrypt and decrypt
            - only someone with the right key can turn it back
            - the method is known but a secret number unlocks it
            - like shifting every letter by an amount only the two of you know
          followUpQuestion: What does the receiver need in order to read it?
        - label: There are too many keys to try
          wordings:
            - the key space makes brute force infeasible
            - guessing every combination would take billions of years
            - modern keys are so long no computer can try them all
            - it is easier to steal the key than to crack the maths
          followUpQuestion: Why can't an attacker simply guess?
        - label: It protects banking, browsing and messages
          wordings:
            - it secures HTTPS connections stored data and end to end messaging
            - it keeps your card details safe when you shop online
            - on WhatsApp only you and your friend can read the chat
            - the padlock in your browser means it is in use
          followUpQuestion: Where did you use it today?
      misconceptions:
        - wordings:
            - encryption stops anyone intercepting the message
            - it makes your data invisible
            - encrypted data cannot be stolen or copied
            - nobody can intercept an encrypted message
          correction: Encrypted data can still be intercepted, but it cannot be read without the key.
        - wordings:
            - the algorithm has to be kept secret
            - it is safe because nobody knows the method
            - knowing the cipher lets you read everything
            - the security depends on keeping the method secret
          correction: Good ciphers are published, and their security rests on the key alone.
        - wordings:
            - hackers can easily crack any encryption
            - a supercomputer can try every key in a few hours
            - a fast computer breaks modern encryption quickly
          correction: Trying every modern key is far beyond any computer, so attackers steal keys or exploit mistakes.
        - wordings:
            - encryption is the same as compression
            - encrypting just zips the file
            - encryption is only for criminals
          correction: Encryption hides meaning with a key, and protects everyday banking and messages.
    searchPhrases: [end to end encryption, ciphers and codes, how WhatsApp keeps messages private, cryptography basics, Caesar cipher, what does encrypted mean, AES]

  - id: t334
    title: Public-key cryptography
    category: technology
    difficulty: 3
    prerequisiteIds: [t333]
    relatedIds: [t335, t149, t105, t317]
    guideQuestions:
      - What difficulty do two strangers face if they want to talk in confidence?
      - What does each person hold, and which part is used to send and which to read?
      - What kind of mathematics stops anyone working backwards?
      - How can it prove who sent something, and where is it used?
    keywords:
      - {term: pair, weight: 2, aliases: [two keys, asymmetric]}
      - {term: private, weight: 3, aliases: [secret, keep to yourself]}
      - {term: share, weight: 2, aliases: [publish, give out, hand out, exchange]}
      - {term: encrypt, weight: 3, aliases: [lock, scramble, encryption]}
      - {term: decrypt, weight: 3, aliases: [unlock, unscramble, open, decode]}
      - {term: one way, weight: 2, aliases: [prime, factor, hard to reverse, trapdoor, hard to undo]}
      - {term: signature, weight: 2, aliases: [sign, verify]}
      - {term: HTTPS, weight: 1, aliases: [certificate, website, banking, browser]}
    referenceSummary: >-
      Public-key cryptography lets strangers communicate securely without first agreeing on a
      secret. Each person has a linked pair of keys. You share the public one with everybody and
      keep the other private. Anyone can use your public key to encrypt a message, like snapping
      shut a padlock, but only your private key can decrypt it. This rests on one way mathematics.
      Multiplying two huge primes is easy, for example, but recovering them from the result is
      practically impossible. A private key can also make a digital signature, which anyone can
      check with the public key to confirm who sent something and that it is unaltered. Your browser
      does this on every HTTPS site, checking a certificate and then agreeing on a faster shared key
      for the rest of the visit.
    rubric:
      keyPoints:
        - label: It removes the need to share a secret first
          wordings:
            - asymmetric cryptography solves the key distribution problem
            - strangers can talk securely without meeting to agree a password
            - you cannot safely send a secret key when someone is listening
            - with ordinary encryption both people need the same key beforehand
            - in symmetric encryption the same key locks and unlocks it
          followUpQuestion: What problem does ordinary encryption leave unsolved?
        - label: The public key locks and only the private key unlocks
          wordings:
            - a message encrypted with the recipient's public key is decrypted with their private key
            - you have two keys one you give out and one you keep secret
            - anyone can snap your padlock shut but only you can open it
            - it is like a letterbox that everyone posts into and only you empty
          followUpQuestion: Which key does the sender use, and which the receiver?
        - label: It relies on maths that is hard to reverse
          wordings:
            - security rests on one way functions such as factoring large numbers
            - multiplying two big primes is easy but splitting them again is hard
            - you cannot work out the private key from the public one
            - the sum is quick in one direction and takes ages backwards
          followUpQuestion: Why doesn't the public key give the private one away?
        - label: Signatures prove identity, as on secure websites
          wordings:
            - digital signatures made with the private key are verified with the public key
            - you can sign something so people know it really came from you
            - certificates prove a website is who it says it is
            - your browser uses it to set up HTTPS with your bank
          followUpQuestion: How can it show that a message is really from you?
      misconceptions:
        - wordings:
            - the public key can decrypt the message too
            - the public key unlocks what it locked
            - anyone with the public key can read the message
            - they decrypt it with the same public key
            - you unlock the message with the public key
          correction: What the public key encrypts can be decrypted only with the matching private key.
        - wordings:
            - you send your private key to the other person
            - both people swap private keys
            - the private key is shared with the recipient
            - you have to share your private key
          correction: A private key is never shared; only public keys are exchanged.
        - wordings:
            - you encrypt with your own public key to send to someone
            - you sign with the public key
            - the sender's private key keeps the message secret
          correction: You encrypt with the recipient's public key and sign with your own private key.
        - wordings:
            - a digital signature is a scan of your handwriting
            - the signature is a picture of your autograph
            - you sign by drawing your name
          correction: A digital signature is a number calculated from the message and a private key.
    searchPhrases: [public and private keys, RSA, asymmetric encryption, digital signatures, how HTTPS is secure, SSL certificates, key exchange]

  - id: t335
    title: How a blockchain works
    category: technology
    difficulty: 3
    prerequisiteIds: [t333]
    relatedIds: [t336, t313, t274]
    guideQuestions:
      - What is written in a blockchain, who keeps it, and who is in charge?
      - What ties each batch of entries to the one before?
      - How do the participants settle on what gets added?
      - Why is it so hard to cheat, and what is the price of that?
    keywords:
      - {term: ledger, weight: 3, aliases: [record, database, notebook, log]}
      - {term: transaction, weight: 2, aliases: [payment, transfer]}
      - {term: copy, weight: 2, aliases: [node, many computers, thousands of computers, distributed]}
      - {term: decentralised, weight: 2, aliases: [central authority, middleman, no single, no bank, nobody owns]}
      - {term: hash, weight: 3, aliases: [fingerprint, unique code]}
      - {term: consensus, weight: 3, aliases: [agree, proof of work, proof of stake, majority, mining]}
      - {term: tamper, weight: 2, aliases: [alter, immutable, rewrite, edit, change an old]}
      - {term: slow, weight: 1, aliases: [slower, energy, electricity, expensive]}
    referenceSummary: >-
      A blockchain is a shared ledger that lets people who do not trust each other keep one history.
      It is decentralised, so instead of a bank holding the master version, thousands of computers
      each keep a copy. Every new transaction is gathered into a block, and each block includes the
      hash of the one before, a digital fingerprint that changes if any detail changes. The network
      decides which block comes next through a consensus rule, such as proof of work or proof of
      stake, that makes cheating costly. If you tamper with an old entry, the fingerprints no longer
      match, and everyone else rejects your version. That is how Bitcoin tracks who owns what. The
      price is that it is slow and costly compared with an ordinary database.
    rubric:
      keyPoints:
        - label: It is a ledger copied across many computers
          wordings:
            - a blockchain is a distributed ledger with no central authority
            - it is a shared record of transactions that nobody owns
            - thousands of computers each keep the same copy
            - like a notebook everyone can see with no bank in charge
          followUpQuestion: Who holds the record?
        - label: Each block holds the previous block's hash
          wordings:
            - each block contains the cryptographic hash of its predecessor
            - entries are bundled into blocks that link to the one before
            - every page carries a fingerprint of the last page
            - a unique code chains the batches together
          followUpQuestion: What makes it a chain?
        - label: The network agrees on new blocks
          wordings:
            - a consensus mechanism such as proof of work or stake selects new blocks
            - the computers have to agree before anything is added
            - miners or validators check that the transactions are valid
            - everyone follows the same rules to accept the next block
          followUpQuestion: Who decides what is added next?
        - label: Changing the past is evident and rejected
          wordings:
            - altering a block invalidates all subsequent hashes
            - change one old entry and the whole chain breaks
            - your copy would not match so everyone would reject it
            - it is nearly impossible to tamper with history
          followUpQuestion: What happens if someone edits an old entry?
        - label: It is slower and costlier than a normal database
          wordings:
            - decentralisation sacrifices throughput and efficiency
            - it is slow and can use a lot of energy
            - a normal database is cheaper if you trust the owner
            - everyone repeating the same work makes it expensive
          followUpQuestion: Why isn't everything kept on a blockchain?
      misconceptions:
        - wordings:
            - blockchain and Bitcoin are the same thing
            - a blockchain is a currency
            - there is only one blockchain
            - blockchain is just another name for Bitcoin
          correction: A blockchain is a record-keeping method, and Bitcoin is one of many systems that use it.
        - wordings:
            - everything on a blockchain must be true
            - blockchain makes fraud impossible
            - false information cannot get onto the chain
            - anything written on it has to be true
          correction: It makes entries hard to alter but cannot tell whether claims about the outside world are true.
        - wordings:
            - the data is encrypted so nobody can see it
            - blockchain transactions are secret
            - the ledger is hidden on one secure server
          correction: On most public blockchains anyone can read every transaction and keep a copy.
        - wordings:
            - you can easily edit an old block
            - changing one block leaves the others unaffected
            - an administrator can delete transactions
          correction: Each block holds the previous block's hash, so changing one breaks every later block.
    searchPhrases: [blockchain explained, distributed ledger, what is a hash, proof of stake, Ethereum technology, web3 basics, decentralised networks]

  - id: t336
    title: How Bitcoin works
    category: technology
    difficulty: 3
    prerequisiteIds: [t274, t334, t335]
    relatedIds: [t274, t293, t335]
    guideQuestions:
      - What is Bitcoin, whom does it cut out, and where are payments recorded?
      - What proves that coins are yours to spend?
      - Who confirms payments, what must they do, and what do they earn?
      - How many coins can there be, and what are the main criticisms?
    keywords:
      - {term: currency, weight: 2, aliases: [money, cash, cryptocurrency]}
      - {term: bank, weight: 2, aliases: [decentralised, government, middleman, central authority]}
      - {term: blockchain, weight: 3, aliases: [block chain, ledger]}
      - {term: private key, weight: 2, aliases: [wallet, secret key, signature]}
      - {term: miner, weight: 3, aliases: [mining, minor, proof of work, puzzle]}
      - {term: reward, weight: 1, aliases: [new coins, new bitcoin, fees]}
      - {term: 21 million, weight: 2, aliases: [limited supply, fixed supply, scarce, cap]}
      - {term: volatile, weight: 2, aliases: [volatility, swings, speculation, up and down]}
      - {term: electricity, weight: 1, aliases: [energy, environment]}
    referenceSummary: >-
      Bitcoin is a digital currency, launched in 2009, that lets people pay each other without a
      bank. Every payment is recorded on the blockchain, a public history kept by thousands of
      computers, which stops anyone spending the same coin twice. To send coins you sign the payment
      with a private key held in your wallet, so losing that key means losing the money. Each miner
      gathers payments and races to find a winning number by trial and error. About every ten
      minutes one succeeds, adds a block, and earns a reward of new coins. The reward halves roughly
      every four years, capping the supply at 21 million. Supporters value that scarcity and
      independence, while critics note that the price is volatile and mining uses as much
      electricity as a country.
    rubric:
      keyPoints:
        - label: It is digital money on a public ledger, with no bank
          wordings:
            - Bitcoin is a decentralised currency recorded on a blockchain
            - you can send money online without a bank or government
            - every payment goes on a public list shared by thousands of computers
            - a shared ledger stops the same coin being spent twice
          followUpQuestion: Who keeps track of who owns what?
        - label: A private key controls your coins
          wordings:
            - transactions are authorised with a digital signature from a private key
            - your wallet holds a secret key that proves the coins are yours
            - lose your key and the money is gone for good
            - whoever knows the secret code can spend them
          followUpQuestion: What do you need in order to spend a coin?
        - label: Miners confirm payments and earn new coins
          wordings:
            - miners perform proof of work to add blocks and receive a reward
            - computers race to solve a puzzle and the winner gets new bitcoin
            - mining checks the transactions about every ten minutes
            - people run powerful machines guessing numbers and get paid for it
          followUpQuestion: Where do new coins come from?
        - label: The supply is capped at 21 million
          wordings:
            - issuance halves periodically up to a limit of 21 million
            - there will only ever be twenty one million coins
            - nobody can print more so it is scarce like gold
            - the supply is fixed by the code
          followUpQuestion: Can more be created without limit?
        - label: It is volatile and uses much energy
          wordings:
            - critics cite price volatility and energy consumption
            - the price swings wildly up and down
            - mining burns as much electricity as a country
            - it is slow for everyday shopping and mostly used for speculation
          followUpQuestion: What are its drawbacks?
      misconceptions:
        - wordings:
            - Bitcoin is completely anonymous
            - the payments are untraceable
            - nobody can see your transactions
            - nobody can trace a bitcoin payment
            - transactions are totally private and impossible to trace
          correction: Every transaction is public, and addresses can often be linked to people.
        - wordings:
            - the coins are files stored inside your wallet
            - bitcoins are physical coins
            - you download the actual coins to your computer
            - your wallet holds the actual coins
          correction: Coins exist only as ledger entries, and a wallet holds the keys that control them.
        - wordings:
            - a company runs Bitcoin and can reverse payments
            - Bitcoin is backed by gold or a government
            - its value is guaranteed to go up
          correction: Nobody backs or guarantees Bitcoin, and its price is whatever buyers will pay.
        - wordings:
            - there is an unlimited supply of bitcoins
            - miners can create as many coins as they like
            - more bitcoins can always be printed
          correction: The supply is capped at 21 million coins.
    searchPhrases: [what is cryptocurrency, bitcoin mining, crypto wallets, Satoshi Nakamoto, should I buy bitcoin, bitcoin halving, digital money]
