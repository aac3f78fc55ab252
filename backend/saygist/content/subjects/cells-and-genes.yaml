id: cells-and-genes
title: Cells and genetics
searchPhrases: [biology, genetics, cell biology, molecular biology, genes and heredity, biochemistry, basics of life science, biotechnology, intro to biology, genomics]
topics:
  - id: t043
    title: What a cell is
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t044, t047, t046]
    guideQuestions:
      - Why are cells so fundamental to biology, and how many can a creature have?
      - What surrounds a cell, and what fills it?
      - Where are its instructions kept, and which parts power it and build things?
      - How do the cells of a leaf or a germ differ from yours?
    keywords:
      - {term: unit of life, weight: 3, aliases: [building block, living thing, organism, smallest unit, basic unit]}
      - {term: membrane, weight: 3, aliases: [outer layer, barrier]}
      - {term: cytoplasm, weight: 2, aliases: [jelly, cytosol, fluid]}
      - {term: nucleus, weight: 3, aliases: [nuclei, control centre]}
      - {term: DNA, weight: 2, aliases: [gene, genetic, chromosome]}
      - {term: mitochondria, weight: 2, aliases: [mitochondrion, powerhouse, organelle]}
      - {term: ribosome, weight: 1, aliases: [protein]}
      - {term: chloroplast, weight: 1, aliases: [wall, photosynthesis]}
      - {term: bacteria, weight: 1, aliases: [bacterium, prokaryote]}
    referenceSummary: >-
      A cell is the smallest unit of life. Every living thing is made of cells, from bacteria, which have just one, to you, with about thirty trillion. Each is wrapped in a membrane that controls what goes in and out, and filled with a jelly called cytoplasm. In animals and plants, a nucleus holds the DNA, the instructions for running the cell. Other parts share the work, like departments in a factory. Mitochondria release energy from food, and ribosomes build proteins. Plant cells also have a stiff wall and chloroplasts to capture sunlight, while bacteria are simpler and have no nucleus. Cells specialise, so a nerve cell looks nothing like a muscle cell, but every one comes from an earlier cell dividing.
    rubric:
      keyPoints:
        - label: Cells are the basic units of life
          wordings:
            - the cell is the smallest structural and functional unit of an organism
            - every living thing is made of cells
            - they are the tiny building blocks of your body
            - some creatures are one cell and we have trillions
          followUpQuestion: What do a bacterium, an oak and you have in common?
        - label: A membrane encloses the cytoplasm
          wordings:
            - a selectively permeable membrane surrounds the cytoplasm
            - it has a thin skin that controls what gets in and out
            - it is a little bag filled with jelly
            - the membrane holds everything together
          followUpQuestion: What separates a cell from its surroundings?
        - label: The nucleus holds the instructions
          wordings:
            - the nucleus contains the genetic material
            - DNA in the middle tells the cell what to do
            - the nucleus is the control centre
            - it keeps its genes in a central compartment
          followUpQuestion: Where does a cell keep its instructions?
        - label: Smaller parts do particular jobs
          wordings:
            - organelles such as mitochondria and ribosomes have specialised functions
            - mitochondria are the powerhouse
            - ribosomes make proteins
            - it is like a factory with little machines inside
          followUpQuestion: What supplies a cell's energy and builds its proteins?
        - label: Cells come in different kinds
          wordings:
            - prokaryotes lack a nucleus whereas plant cells add walls and chloroplasts
            - plant cells have a stiff wall and can use sunlight
            - bacteria are simpler with no nucleus
            - nerve and muscle cells are shaped for different jobs
          followUpQuestion: How does a plant cell differ from yours?
      misconceptions:
        - wordings: [every cell has a nucleus, bacteria have a nucleus, all cells keep DNA in a nucleus, all cells including bacteria have a nucleus]
          correction: Bacteria have no nucleus, and neither do your mature red blood cells.
        - wordings: [animal cells have a cell wall, human cells are surrounded by a wall, all cells have walls, every cell has a rigid wall around it]
          correction: Animal cells have a membrane but no cell wall.
        - wordings: [cells are the same as atoms, cells are smaller than molecules, everything including rocks is made of cells, cells are smaller than atoms]
          correction: Only living things are made of cells, and each cell contains vast numbers of molecules.
        - wordings: [plant cells have no mitochondria, plants have chloroplasts instead of mitochondria, only animal cells contain mitochondria]
          correction: Plant cells have mitochondria as well as chloroplasts.
    searchPhrases: [parts of a cell, organelles, plant and animal cells, cell structure, what are living things made of, nucleus and mitochondria, cell theory]
  - id: t044
    title: What DNA is
    category: science
    difficulty: 1
    prerequisiteIds: [t043]
    relatedIds: [t045, t048, t049]
    guideQuestions:
      - What does DNA carry, and where in you is it kept?
      - What shape is it, and which four units spell out its message?
      - What is a meaningful stretch of it called, and what is that used to build?
      - How does its structure let it be handed on?
    keywords:
      - {term: instruction, weight: 3, aliases: [code, blueprint, recipe, information]}
      - {term: nucleus, weight: 2, aliases: [cell, chromosome]}
      - {term: double helix, weight: 3, aliases: [helix, ladder, spiral, two strands]}
      - {term: base, weight: 3, aliases: [letter, nucleotide, adenine, thymine]}
      - {term: pair, weight: 1, aliases: [complementary, match, partner]}
      - {term: gene, weight: 3, aliases: [genome, genetic]}
      - {term: protein, weight: 2, aliases: [enzyme, amino acid]}
      - {term: copy, weight: 2, aliases: [replicate, replication, inherit, parent]}
    referenceSummary: >-
      DNA is the molecule that carries the instructions for building and running a living thing. In you, it is coiled into chromosomes in the nucleus of nearly every cell. Its shape is a double helix, like a twisted ladder. The rungs are made from four bases, known as A, T, C and G, and their order spells out the message, just as letters spell words. A gene is a stretch of that message, usually the recipe for a protein, such as the haemoglobin in your blood. The bases always pair the same way, A with T and C with G. So when the ladder unzips, each half is a template for an exact copy. That is how the information passes to new cells, and from parents to children.
    rubric:
      keyPoints:
        - label: DNA carries a living thing's instructions
          wordings:
            - DNA is the molecule that stores genetic information
            - it is the instruction manual for your body
            - nearly every cell holds the recipe for making you
            - it is a blueprint packed into chromosomes in the nucleus
          followUpQuestion: What is DNA for?
        - label: It is a double helix written in four bases
          wordings:
            - two strands of nucleotides form a double helix
            - it looks like a twisted ladder
            - the code uses four letters A T C and G
            - the order of the bases spells out the message
          followUpQuestion: How is information written in it?
        - label: Genes are recipes for proteins
          wordings:
            - a gene is a sequence that encodes a protein
            - sections called genes tell cells which proteins to make
            - each chunk is a recipe for one part
            - genes shape traits like eye colour
          followUpQuestion: What is a gene?
        - label: Pairing lets it be copied and inherited
          wordings:
            - complementary base pairing allows accurate replication
            - A goes with T and C goes with G
            - it unzips and each side makes a new copy
            - it gets passed from parents to children
          followUpQuestion: How does each new cell get the same DNA?
      misconceptions:
        - wordings: [DNA is made of protein, DNA is a chain of amino acids, DNA is a kind of protein, the strands are built from amino acids]
          correction: DNA is made of nucleotides and holds the instructions for making proteins.
        - wordings: [each type of cell has different DNA, eye cells only contain eye genes, DNA is only found in blood, each organ has its own separate DNA, different cells carry different genes]
          correction: Nearly all your cells hold the same DNA and differ in which genes they use.
        - wordings: [A pairs with G, C pairs with T, the bases pair up at random]
          correction: A pairs with T, and C pairs with G.
        - wordings: [DNA is a triple helix, DNA has three strands, uracil is one of the DNA bases]
          correction: DNA has two strands, and its bases are adenine, thymine, cytosine and guanine.
    searchPhrases: [double helix, what is a gene, genetic code, chromosomes, structure of DNA, human genome, deoxyribonucleic acid]
  - id: t045
    title: How traits are inherited
    category: science
    difficulty: 2
    prerequisiteIds: [t044]
    relatedIds: [t046, t050, t048]
    guideQuestions:
      - What do you receive, from whom, and in which packages?
      - When your two sets disagree, which one shows?
      - How can a trait skip a generation, and who worked this out in a garden?
      - Why is something like height harder to predict?
    keywords:
      - {term: gene, weight: 3, aliases: [DNA, genetic]}
      - {term: parent, weight: 3, aliases: [mother, father, mum, dad]}
      - {term: chromosome, weight: 2, aliases: [egg, sperm, gamete]}
      - {term: allele, weight: 2, aliases: [version, variant, two copies]}
      - {term: dominant, weight: 3, aliases: [dominate, dominance]}
      - {term: recessive, weight: 3, aliases: [carrier, hidden, masked]}
      - {term: Mendel, weight: 1, aliases: [pea, Mendelian, Mendle]}
      - {term: environment, weight: 1, aliases: [polygenic, diet, nutrition, upbringing]}
    referenceSummary: >-
      Traits are passed on through genes, which sit on chromosomes. You get one set from each parent, through the egg and the sperm, so you have two copies of most genes. Each version is called an allele. A dominant allele shows even if you have only one, while a recessive one shows only if you have two. That is why traits can skip a generation. Two healthy carriers of cystic fibrosis, for example, have a one in four chance that each child will have it. Gregor Mendel discovered these rules by breeding peas. Which copy you get is random, so siblings differ. Most traits, such as height, are more complicated, because they depend on many genes and on the environment as well.
    rubric:
      keyPoints:
        - label: You get one set of genes from each parent
          wordings:
            - offspring inherit one allele of each gene from each parent
            - half your DNA is from your mum and half from your dad
            - the egg and sperm each bring 23 chromosomes
            - you have two copies of every gene
          followUpQuestion: Where do your genes come from?
        - label: Dominant versions mask recessive ones
          wordings:
            - a dominant allele is expressed over a recessive allele
            - you need two recessive copies for it to show
            - one version can hide the other
            - a single dominant copy is enough
          followUpQuestion: What happens when your two copies differ?
        - label: Chance decides, so traits can skip generations
          wordings:
            - alleles segregate at random as Mendel showed with peas
            - two carriers have a one in four chance of an affected child
            - you can carry a gene without showing it and pass it on
            - it is a random shuffle so brothers and sisters differ
          followUpQuestion: How can a child have a trait that neither parent shows?
        - label: Most traits involve many genes and the environment
          wordings:
            - complex traits are polygenic and environmentally influenced
            - height depends on lots of genes
            - what you eat and how you grow up matter too
            - it is rarely just one gene for one trait
          followUpQuestion: Why doesn't height follow the simple rules?
      misconceptions:
        - wordings: [dominant traits are always more common, dominant genes are better and stronger, recessive genes die out over time, the dominant gene is the one most people have, dominant means it is more common in the population]
          correction: Dominant only means that one copy is enough to show, not that it is common or better.
        - wordings: [every trait is controlled by one gene, there is a single gene for height, eye colour is just one gene]
          correction: Most traits, including eye colour and height, involve many genes.
        - wordings: [the parents' genes blend like paint, children are an average of their parents, the two genes melt into one, you get a blend halfway between your parents]
          correction: Genes are passed on as separate units, so a hidden one can reappear unchanged.
        - wordings: [skills your parents learned are inherited, muscles built in the gym pass to your children, acquired traits get written into your genes, if you build muscles your kids inherit them]
          correction: Training and learning do not rewrite the genes in eggs or sperm.
    searchPhrases: [heredity, dominant and recessive genes, Mendel's peas, Punnett squares, why do I look like my parents, eye colour genetics, genetic inheritance]
  - id: t046
    title: How cells divide
    category: science
    difficulty: 2
    prerequisiteIds: [t044]
    relatedIds: [t045, t041, t020]
    guideQuestions:
      - Why does a body need new cells?
      - What must be done first, and how is the result shared out?
      - What is the everyday kind of division called, and what does it produce?
      - Which other kind is used for making babies, and how do its products differ?
    keywords:
      - {term: growth, weight: 2, aliases: [grow, repair, heal, replace]}
      - {term: DNA, weight: 2, aliases: [genetic material, gene, genome]}
      - {term: copy, weight: 2, aliases: [replicate, duplicate, replication]}
      - {term: chromosome, weight: 3, aliases: [chromatid]}
      - {term: mitosis, weight: 3, aliases: [mitotic, my tosis]}
      - {term: identical, weight: 2, aliases: [daughter, clone, exactly the same]}
      - {term: meiosis, weight: 3, aliases: [miosis, my osis, meiotic]}
      - {term: sperm, weight: 2, aliases: [egg, gamete, sex cell]}
      - {term: half, weight: 1, aliases: [haploid, "23"]}
    referenceSummary: >-
      Cells divide to allow growth, repair and reproduction. Before dividing, a cell must copy all its DNA, so that each new cell gets full instructions. In the everyday kind of division, called mitosis, the doubled chromosomes line up in the middle, fibres pull the copies to opposite ends, and the cell pinches in two. The result is two identical cells. That is how a cut heals, for example. Eggs and sperm are made differently, by meiosis. Here the chromosomes swap pieces and the cell divides twice, giving cells with half the usual number, each with a unique mix. Fertilisation then restores the full set. Division is tightly controlled by checkpoints, because when those fail, the result can be cancer.
    rubric:
      keyPoints:
        - label: Division lets bodies grow and repair
          wordings:
            - cell division enables growth and tissue repair
            - you need new cells to replace old ones
            - it is how a cut heals
            - that is how one cell becomes a whole body
          followUpQuestion: Why do your cells keep dividing?
        - label: The DNA is copied first
          wordings:
            - DNA replicates during interphase
            - the cell makes a copy of all its chromosomes
            - first it doubles its genetic material
            - the instructions are duplicated so each gets a full set
          followUpQuestion: What must happen before a cell can split?
        - label: Mitosis gives two identical cells
          wordings:
            - in mitosis the spindle separates chromatids into two identical daughter cells
            - chromosomes line up and get pulled to opposite ends
            - the cell pinches in the middle and splits in two
            - you end up with two cells that are exactly the same
          followUpQuestion: How are the copies shared out?
        - label: Meiosis makes varied sex cells with half a set
          wordings:
            - meiosis produces genetically distinct haploid gametes
            - eggs and sperm get only half the chromosomes
            - it divides twice to make four different cells
            - the genes get shuffled so every sex cell is unique
          followUpQuestion: What is different about making eggs and sperm?
      misconceptions:
        - wordings: [mitosis makes sperm and eggs, meiosis makes ordinary body cells, meiosis gives two identical cells, sperm and egg cells are made by mitosis]
          correction: Mitosis makes identical body cells, and meiosis makes varied sex cells.
        - wordings: [mitosis halves the chromosome number, each body cell ends up with half the DNA, mitosis leaves 23 chromosomes in each, each daughter cell gets half the chromosomes in mitosis]
          correction: DNA is copied beforehand, so both cells from mitosis have a full set.
        - wordings: [we grow only because cells get bigger, adult cells never divide, division stops once you are grown]
          correction: Growth comes mostly from making more cells, and adults replace billions every day.
        - wordings: [mitosis produces four cells, the daughter cells of mitosis are genetically different, the DNA is copied after the cell splits]
          correction: The DNA is copied first, and mitosis then gives two identical cells.
    searchPhrases: [mitosis, meiosis, cell cycle, mitosis versus meiosis, how cells reproduce, how wounds grow new cells, cell division stages]
  - id: t047
    title: How cells get energy from food
    category: science
    difficulty: 2
    prerequisiteIds: [t043]
    relatedIds: [t057, t016, t076]
    guideQuestions:
      - What is the process called, and which two ingredients go in?
      - Where in the cell does most of it happen?
      - In what usable form is the energy captured, and what is left over?
      - What happens when a hard sprint outruns your air supply?
    keywords:
      - {term: respiration, weight: 2, aliases: [respire, aerobic]}
      - {term: glucose, weight: 3, aliases: [sugar, glycolysis]}
      - {term: oxygen, weight: 3, aliases: [O2]}
      - {term: mitochondria, weight: 3, aliases: [mitochondrion, powerhouse, mitochondrial]}
      - {term: ATP, weight: 3, aliases: [A T P, adenosine triphosphate]}
      - {term: carbon dioxide, weight: 2, aliases: [CO2, C O 2]}
      - {term: water, weight: 1, aliases: [H2O]}
      - {term: lactate, weight: 1, aliases: [lactic acid, anaerobic, fermentation]}
    referenceSummary: >-
      Cells get energy from food through respiration, a kind of slow, controlled burning. Digestion supplies glucose, and breathing supplies oxygen. First the glucose is split in the cell's fluid, which releases a little energy. The pieces then enter the mitochondria, where they are broken down completely with the help of oxygen, releasing far more. That energy is captured in a molecule called ATP, which works like a rechargeable battery and powers everything from muscle movement to thought. What is left is carbon dioxide, which you breathe out, and water. When demand outruns the oxygen supply, for example in a sprint, cells lean on the first step alone and produce lactate. That is fast but inefficient, which is why you cannot sprint for long.
    rubric:
      keyPoints:
        - label: Respiration breaks down glucose using oxygen
          wordings:
            - cellular respiration oxidises glucose
            - cells burn sugar with the oxygen you breathe
            - food is turned into glucose and broken down step by step
            - sugar and oxygen react to release energy
          followUpQuestion: What two things does a cell need to release energy?
        - label: Most of it happens in mitochondria
          wordings:
            - the Krebs cycle and electron transport chain occur in mitochondria
            - it happens in the powerhouse of the cell
            - mitochondria do most of the work
            - the pieces go into tiny power stations
          followUpQuestion: Where in the cell does this take place?
        - label: The energy is captured as ATP
          wordings:
            - the released energy drives ATP synthesis
            - it makes ATP which is the energy currency
            - the cell charges up little batteries
            - ATP then powers muscles and everything else
          followUpQuestion: How is the energy carried to where it is needed?
        - label: Carbon dioxide and water are left over
          wordings:
            - the products are carbon dioxide and water
            - you breathe out CO2 as waste
            - all that is left is water and a waste gas
            - the carbon from your food gets exhaled
          followUpQuestion: What becomes of the glucose?
        - label: Without oxygen the yield is small
          wordings:
            - anaerobic glycolysis yields little ATP and produces lactate
            - when oxygen runs short you make lactic acid
            - in a sprint muscles use a quick but wasteful backup
            - with no oxygen you get much less energy
          followUpQuestion: What do muscles do when oxygen runs short?
      misconceptions:
        - wordings: [respiration just means breathing, cellular respiration happens in the lungs, respiration is only air going in and out, respiration is the same thing as breathing]
          correction: Breathing moves gases, while cellular respiration is a chemical process in cells throughout the body.
        - wordings: [plants do not respire, only animals have mitochondria, plants photosynthesise instead of respiring, only animals respire]
          correction: Plants have mitochondria and respire day and night.
        - wordings: [mitochondria create energy from nothing, the food's mass turns into pure energy, oxygen itself is the fuel]
          correction: Energy is transferred from a chemical reaction, and the atoms leave as carbon dioxide and water.
        - wordings: [respiration uses carbon dioxide and gives off oxygen, oxygen is the waste product of respiration, cells get no energy at all without oxygen]
          correction: Respiration uses oxygen and releases carbon dioxide, and cells can get a little energy without oxygen.
    searchPhrases: [cellular respiration, what is ATP, what mitochondria do, Krebs cycle, glycolysis, aerobic and anaerobic respiration, powerhouse of the cell]
  - id: t048
    title: How genes make proteins
    category: science
    difficulty: 3
    prerequisiteIds: [t044]
    relatedIds: [t049, t001, t045]
    guideQuestions:
      - Where is the master version kept, and what working version is made from it?
      - Which machine reads that, and how many letters at a time?
      - What is joined together, and what are the two steps called?
      - How does the finished chain come to do its job?
    keywords:
      - {term: DNA, weight: 3, aliases: [D N A, nucleus]}
      - {term: transcription, weight: 2, aliases: [transcribe, copy, polymerase]}
      - {term: messenger RNA, weight: 3, aliases: [mRNA, RNA, messenger]}
      - {term: ribosome, weight: 3, aliases: [ribosomal, ribo some]}
      - {term: translation, weight: 2, aliases: [translate, decode]}
      - {term: codon, weight: 2, aliases: [triplet, three letters, three bases, groups of three]}
      - {term: amino acid, weight: 3, aliases: [amino, polypeptide]}
      - {term: fold, weight: 2, aliases: [shape]}
    referenceSummary: >-
      A gene is a stretch of DNA that holds the recipe for a protein, and the cell follows it in two steps. The first is transcription. Because the DNA stays in the nucleus, an enzyme copies the gene into a portable strand called messenger RNA. The second is translation. A ribosome reads that strand three letters at a time. Each triplet, or codon, stands for one amino acid, which a transfer molecule delivers, and the ribosome links them into a chain until it reaches a stop signal. The chain then folds into a shape that decides its job. So the order of letters sets the protein. In sickle cell disease, for example, one changed letter swaps one amino acid and makes haemoglobin clump.
    rubric:
      keyPoints:
        - label: The gene is copied into messenger RNA
          wordings:
            - RNA polymerase transcribes the gene into mRNA
            - the cell makes a working copy of that bit of DNA
            - a messenger carries the recipe out of the nucleus
            - the first step is transcription into RNA
          followUpQuestion: How do the instructions get out of the nucleus?
        - label: A ribosome reads it three letters at a time
          wordings:
            - the ribosome translates the mRNA codon by codon
            - a little machine reads the message in groups of three
            - every three letters stand for one amino acid
            - the copy goes to a ribosome which decodes it
          followUpQuestion: How is the message read?
        - label: Amino acids are linked into a chain
          wordings:
            - transfer RNA delivers amino acids to a growing polypeptide
            - the building blocks are strung together like beads
            - amino acids get joined in the right order
            - it keeps adding to the chain until a stop signal
          followUpQuestion: What is a protein built from?
        - label: The chain folds into a working shape
          wordings:
            - the sequence determines the folded structure and its function
            - the chain folds up into a protein
            - its shape decides what job it does
            - one wrong letter can change the shape and break it
          followUpQuestion: What turns a chain into a working protein?
      misconceptions:
        - wordings: [the DNA leaves the nucleus, DNA travels to the ribosome, ribosomes read the DNA directly, the DNA itself moves out to the ribosome]
          correction: The DNA stays in the nucleus, and a messenger RNA copy goes to the ribosome.
        - wordings: [translation comes before transcription, translation makes the RNA copy, transcription happens at the ribosome]
          correction: Transcription makes the RNA first, and translation then builds the protein.
        - wordings: [each letter codes for one amino acid, the RNA itself turns into the protein, a codon makes a whole protein, every single base stands for one amino acid]
          correction: Three letters specify each amino acid, and the RNA is only read, not converted.
        - wordings: [proteins are chains of sugars, proteins are built from fatty acids, the ribosome strings glucose together]
          correction: Proteins are chains of amino acids.
    searchPhrases: [protein synthesis, transcription and translation, central dogma, what is RNA, gene expression, ribosomes and codons]
  - id: t049
    title: How CRISPR edits genes
    category: science
    difficulty: 3
    prerequisiteIds: [t048]
    relatedIds: [t045, t002, t246]
    guideQuestions:
      - Where in nature was it found, and what was it for?
      - Which two parts make up the tool, and what does each do?
      - How does the cell's response produce the edit?
      - What has it been used for, and what worries people?
    keywords:
      - {term: bacteria, weight: 2, aliases: [bacterial, virus, microbe]}
      - {term: guide RNA, weight: 3, aliases: [guide, RNA]}
      - {term: Cas9, weight: 3, aliases: [cas 9, cass nine, enzyme, scissors, protein]}
      - {term: DNA, weight: 3, aliases: [genome, sequence, genetic code]}
      - {term: cut, weight: 3, aliases: [snip, slice, chop, cleave]}
      - {term: repair, weight: 2, aliases: [mend, template, fix, patch]}
      - {term: sickle cell, weight: 1, aliases: [disease, crop]}
      - {term: embryo, weight: 2, aliases: [designer baby, ethical, ethics, off target]}
    referenceSummary: >-
      CRISPR is a tool for changing DNA at a chosen spot. It was borrowed from bacteria, which use it to recognise and destroy viruses. It has two parts. A guide RNA is written to match the target sequence, and an enzyme called Cas9 acts as scissors. The guide leads the enzyme to the match, where it makes a cut. The cell then rushes to repair the break. Its sloppy mending often switches the gene off, or scientists can supply a template to write in something new. Because guides are cheap to make, it has transformed research, and it is already used to treat sickle cell disease. But it can cut in the wrong place, and editing an embryo raises serious ethical questions, since those changes would be inherited.
    rubric:
      keyPoints:
        - label: It comes from a bacterial defence
          wordings:
            - CRISPR is an adaptive immune system of bacteria
            - bacteria use it to chop up viruses
            - scientists borrowed it from microbes
            - it started as a way for germs to remember attackers
          followUpQuestion: Where did CRISPR come from?
        - label: A guide finds the spot and Cas9 cuts
          wordings:
            - a guide RNA directs Cas9 to cleave a complementary sequence
            - molecular scissors snip the DNA at an exact place
            - a short piece of RNA works like an address
            - the guide searches for the matching gene and the enzyme cuts it
          followUpQuestion: How does it find the right place in the genome?
        - label: The cell's repair makes the edit
          wordings:
            - repair of the break knocks out the gene or inserts a template sequence
            - when the cell fixes the cut the gene gets switched off
            - you can supply new DNA to be pasted in
            - the mending is what changes the code
          followUpQuestion: What happens after the cut?
        - label: It can treat disease but carries risks
          wordings:
            - therapies are promising but off-target and germline edits raise concerns
            - it already treats sickle cell disease and improves crops
            - it might cut in the wrong place
            - people worry about designer babies
          followUpQuestion: What are the hopes and the fears?
      misconceptions:
        - wordings: [CRISPR is perfectly precise, it never makes mistakes, it always edits only the intended gene, the editing is flawless every time, it is completely accurate with no off target cuts]
          correction: It can cut similar sequences elsewhere, and repairs can have unintended results.
        - wordings: [we can already design smarter babies, you can pick any trait you like, CRISPR can easily boost intelligence]
          correction: Traits such as intelligence involve thousands of genes and cannot be designed this way.
        - wordings: [every edit is passed to your children, treating an adult changes their descendants, all CRISPR changes are inherited, any edit automatically gets passed to future generations]
          correction: Only edits to embryos, eggs, sperm or the cells that make them are inherited.
        - wordings: [scientists invented it from scratch, it is a completely artificial invention, nothing like it exists in nature]
          correction: CRISPR was adapted from a natural defence that bacteria use against viruses.
    searchPhrases: [gene editing, genetic engineering, Cas9, designer babies, gene therapy, can we change our DNA, genetically modified organisms]
