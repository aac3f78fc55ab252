- id: general-history
  title: World history
  category: history
  isGeneral: true
  searchTerms: [history, historian, century, civilisation, empire, dynasty, primary source, historiography]
  books:
    - title: A Little History of the World
      author: E. H. Gombrich
      note: The human story in forty short, warm chapters.
    - title: Sapiens
      author: Yuval Noah Harari
      note: A bold, much-debated sweep from foragers to the present.
    - title: What Is History?
      author: E. H. Carr
      note: Asks how historians turn facts into explanations.

- id: ancient-world
  title: The ancient world
  category: history
  searchTerms: [ancient history, ancient Egypt, ancient Greece, Mesopotamia, pharaoh, Athens, Sparta, Neolithic, Bronze Age, Sumerian, Aztec, Inca, Maya, pyramid]
  books:
    - title: The History of the Ancient World
      author: Susan Wise Bauer
      note: One narrative from Sumer to Rome, with China and India included.
    - title: The Rise and Fall of Ancient Egypt
      author: Toby Wilkinson
      note: Three thousand years of pharaohs, glory and repression.
    - title: Introducing the Ancient Greeks
      author: Edith Hall
      note: Ten traits that made the Greeks so influential.

- id: rome
  title: Ancient Rome
  category: history
  searchTerms: [Rome, Roman, Roman Empire, Roman Republic, Caesar, Augustus, legion, consul, plebeian, patrician, Byzantine, Carthage, gladiator]
  books:
    - title: SPQR
      author: Mary Beard
      note: How a small town became an empire, and how we know.
    - title: Rubicon
      author: Tom Holland
      note: The fall of the Republic as a gripping story.
    - title: The Fall of the Roman Empire
      author: Peter Heather
      note: Argues that outside pressure brought down the West.

- id: middle-ages
  title: The Middle Ages
  category: history
  searchTerms: [medieval, feudalism, feudal, Viking, crusade, Black Death, Mongol, Silk Road, serf, vassal, Charlemagne, caliphate]
  books:
    - title: Powers and Thrones
      author: Dan Jones
      note: A thousand medieval years in one brisk narrative.
    - title: The Silk Roads
      author: Peter Frankopan
      note: World history with Asia's trade routes at the centre.
    - title: A Distant Mirror
      author: Barbara W. Tuchman
      note: Plague and war in the fourteenth century, through one nobleman's life.

- id: modern-europe
  title: From the Renaissance to the Industrial Revolution
  category: history
  searchTerms: [European history, Renaissance, Reformation, Enlightenment, French Revolution, Napoleon, Industrial Revolution, Luther, Robespierre, Bastille, printing press, Estates General]
  books:
    - title: The Shortest History of Europe
      author: John Hirst
      note: The forces that made modern Europe, in a few hours' reading.
    - title: The Age of Revolution
      author: Eric Hobsbawm
      note: How the French and Industrial Revolutions remade the world.
    - title: Citizens
      author: Simon Schama
      note: The French Revolution as a vivid, critical chronicle.

- id: world-wars
  title: The world wars
  category: history
  searchTerms: [World War, WWI, WWII, WW1, WW2, Hitler, Nazi, Holocaust, trench warfare, Treaty of Versailles, Weimar, appeasement, Western Front, Pearl Harbor]
  books:
    - title: The Guns of August
      author: Barbara W. Tuchman
      note: The first month of the First World War.
    - title: The Second World War
      author: Antony Beevor
      note: The whole global conflict in one volume.
    - title: If This Is a Man
      author: Primo Levi
      note: A survivor's clear-eyed account of Auschwitz.

- id: cold-war
  title: The Cold War
  category: history
  searchTerms: [Soviet Union, USSR, Berlin Wall, Cuban Missile Crisis, Iron Curtain, Khrushchev, Gorbachev, Vietnam War, containment, détente, Truman Doctrine, Warsaw Pact]
  books:
    - title: "The Cold War: A New History"
      author: John Lewis Gaddis
      note: A concise account by a leading historian of the conflict.
    - title: "The Cold War: A World History"
      author: Odd Arne Westad
      note: Shows how the rivalry shaped every continent.
    - title: One Minute to Midnight
      author: Michael Dobbs
      note: The Cuban Missile Crisis hour by hour.

- id: american-history
  title: American history
  category: history
  searchTerms: [United States history, American Revolution, American Civil War, Lincoln, Declaration of Independence, Confederacy, New Deal, civil rights movement, Jim Crow, thirteen colonies, Jefferson, emancipation]
  books:
    - title: These Truths
      author: Jill Lepore
      note: The United States measured against its founding ideals.
    - title: Battle Cry of Freedom
      author: James M. McPherson
      note: The standard one-volume history of the Civil War.
    - title: The Warmth of Other Suns
      author: Isabel Wilkerson
      note: The Great Migration told through three lives.

- id: modern-world
  title: Empires and today's conflicts
  category: history
  searchTerms: [imperialism, colonialism, decolonisation, British Empire, Scramble for Africa, partition of India, geopolitics, Palestine, Ukraine, colonial rule]
  books:
    - title: Prisoners of Geography
      author: Tim Marshall
      note: How maps explain many of today's rivalries.
    - title: After Tamerlane
      author: John Darwin
      note: Six centuries of empires rising and falling.
    - title: A Peace to End All Peace
      author: David Fromkin
      note: How the Middle East's borders were drawn after the First World War.

- id: british-history
  title: British history
  category: history
  searchTerms: [Tudor, Stuart, Henry VIII, Elizabethan, Norman Conquest, Magna Carta, Cromwell, Victorian, Anglo Saxon, Plantagenet, Battle of Hastings, English Civil War]
  books:
    - title: The English and Their History
      author: Robert Tombs
      note: A full history of England and how it remembers itself.
    - title: The Time Traveller's Guide to Elizabethan England
      author: Ian Mortimer
      note: Daily life described as if you were visiting.
    - title: The Plantagenets
      author: Dan Jones
      note: The dynasty that ruled medieval England.

- id: irish-history
  title: Irish history
  category: history
  searchTerms: [Ireland, Easter Rising, Home Rule, Sinn Féin, potato famine, Ulster, Parnell, Northern Ireland]
  books:
    - title: Modern Ireland 1600-1972
      author: R. F. Foster
      note: An influential survey that questions national myths.
    - title: Say Nothing
      author: Patrick Radden Keefe
      note: The Troubles, traced through one disappearance.

- id: russian-history
  title: Russian history
  category: history
  searchTerms: [tsar, Romanov, Bolshevik, Lenin, Stalin, Trotsky, Russian Revolution, collectivisation, gulag, Duma]
  books:
    - title: The Story of Russia
      author: Orlando Figes
      note: A thousand years of history and the myths made from it.
    - title: A People's Tragedy
      author: Orlando Figes
      note: The revolution as ordinary Russians lived it.
    - title: "Gulag: A History"
      author: Anne Applebaum
      note: The Soviet camps from their origins to their end.

- id: german-history
  title: German history
  category: history
  searchTerms: [Bismarck, Prussia, German unification, Holy Roman Empire, Habsburg, Kaiser, Reichstag]
  books:
    - title: "Germany: Memories of a Nation"
      author: Neil MacGregor
      note: German history told through objects and places.
    - title: Iron Kingdom
      author: Christopher Clark
      note: The rise and fall of Prussia.

- id: chinese-history
  title: Chinese history
  category: history
  searchTerms: [Qing, Ming dynasty, Tang dynasty, Han dynasty, Mao, Cultural Revolution, Opium War, Kuomintang, Mandate of Heaven, Deng Xiaoping]
  books:
    - title: The Search for Modern China
      author: Jonathan D. Spence
      note: The standard history from the late Ming onward.
    - title: Wild Swans
      author: Jung Chang
      note: Twentieth-century China through three generations of women.
    - title: The Story of China
      author: Michael Wood
      note: A one-volume portrait from the first dynasties to today.

- id: japanese-history
  title: Japanese history
  category: history
  searchTerms: [samurai, shogun, Meiji, Tokugawa, Edo period, daimyo, Heian, history of Japan]
  books:
    - title: A Modern History of Japan
      author: Andrew Gordon
      note: From the shoguns to the present.
    - title: Embracing Defeat
      author: John W. Dower
      note: How Japan remade itself after 1945.

- id: indian-history
  title: Indian history
  category: history
  searchTerms: [Mughal, Maurya, Ashoka, Gupta, British Raj, Gandhi, Nehru, East India Company, Indus Valley, Delhi Sultanate]
  books:
    - title: "India: A History"
      author: John Keay
      note: Five thousand years of the subcontinent in one volume.
    - title: India After Gandhi
      author: Ramachandra Guha
      note: The story of the world's largest democracy.
    - title: The Anarchy
      author: William Dalrymple
      note: How a trading company conquered an empire.

- id: african-history
  title: African history
  category: history
  searchTerms: [apartheid, Mandela, Mali Empire, Songhai, Mansa Musa, Great Zimbabwe, Bantu, Zulu, Nkrumah, Aksum]
  books:
    - title: "Africa: A Biography of the Continent"
      author: John Reader
      note: From geology and human origins to independence.
    - title: King Leopold's Ghost
      author: Adam Hochschild
      note: The plunder of the Congo and the campaign against it.
    - title: Long Walk to Freedom
      author: Nelson Mandela
      note: The struggle against apartheid in his own words.

- id: latin-american-history
  title: Latin American history
  category: history
  searchTerms: [Latin America, conquistador, Bolívar, Mexican Revolution, caudillo, encomienda, Perón, Pinochet, mestizo]
  books:
    - title: Born in Blood and Fire
      author: John Charles Chasteen
      note: A concise history from conquest to the present.
    - title: 1491
      author: Charles C. Mann
      note: What the Americas were like before Columbus.
    - title: Open Veins of Latin America
      author: Eduardo Galeano
      note: A famous, polemical history of the region's exploitation.

- id: middle-eastern-history
  title: Middle Eastern history
  category: history
  searchTerms: [Ottoman, sultan, Safavid, Abbasid, Umayyad, Arab nationalism, Iranian Revolution, Suleiman, Nasser]
  books:
    - title: A History of the Arab Peoples
      author: Albert Hourani
      note: Society and culture from the rise of Islam onward.
    - title: Destiny Disrupted
      author: Tamim Ansary
      note: World history as seen from the Islamic world.
    - title: The Fall of the Ottomans
      author: Eugene Rogan
      note: The First World War in the Middle East.

- id: archaeology
  title: Archaeology
  category: history
  searchTerms: [archaeological, excavation, stratigraphy, artefact, artifact, radiocarbon dating, Palaeolithic, prehistory, potsherd]
  books:
    - title: "Archaeology: Theories, Methods and Practice"
      author: Colin Renfrew and Paul Bahn
      note: The standard introduction to how archaeologists work.
    - title: Three Stones Make a Wall
      author: Eric H. Cline
      note: The great digs and what they found.
    - title: A History of the World in 100 Objects
      author: Neil MacGregor
      note: What things can tell us that texts cannot.

- id: military-history
  title: Military history
  category: history
  searchTerms: [military strategy, infantry, cavalry, artillery, siege, Clausewitz, guerrilla, naval warfare]
  books:
    - title: The Face of Battle
      author: John Keegan
      note: What three famous battles were like for the soldiers.
    - title: On War
      author: Carl von Clausewitz
      note: The classic theory of war as an instrument of politics.
    - title: The Art of War
      author: Sun Tzu
      note: Ancient maxims on winning with the least fighting.
