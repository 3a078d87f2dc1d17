import { definePhrases } from '../text/PhraseTable';

/** Given names, which mark a person where capitalization cannot: in dictated text and among German nouns. */
export const FIRST_NAMES = definePhrases(`
  aaron, abby, abdi, abdul, abdullah, abebe, abel, abena, abigail, achim, ada, adaeze, adam, addison, adebayo, adele
  adil, aditi, aditya, adnan, adrian, adriana, agata, agnes, agnieszka, ahmad, ahmed, aidan, aiko, aisha, aisling
  ajay, akira, akua, alan, alasdair, alba, albert, alberto, alejandra, alejandro, aleksander, aleksandra, alessandro
  alessia, alex, alexa, alexander, alexandra, alexei, alexis, alfie, alfred, ali, alice, alicia, alina, alison
  alistair, alma, almut, alois, alvaro, alyssa, amal, amanda, amara, amber, amelia, amelie, amin, amina, amir, amira
  amit, amy, ana, ananya, anastasia, anders, andi, andre, andrea, andreas, andrei, andres, andrew, andrzej, andy
  angela, angelika, angelo, angus, anika, anil, anita, anja, anjali, anke, ann, anna, annabel, anne, annegret, anneke
  anneliese, annette, annie, annika, anouk, ansgar, anthony, antje, antoine, anton, antonia, antonio, anya, aoife
  april, arash, archie, ari, ariana, arjun, armin, arne, arno, arthur, arun, arvind, asha, ashley, ashok, asif, astrid
  audrey, august, aurelie, aurelien, aurora, austin, ava, avery, avi, axel, aya, ayaan, aylin, ayodele, ayse, ayumi
  aziz, babajide, babak, baran, barbara, barnaby, barry, bart, bartek, bashir, bastian, bea, beate, beatrice, beatriz
  becky, ben, benedikt, benjamin, benno, benoit, berit, bernadette, bernard, bernd, bernhard, beth, bethany, bettina
  betty, bianca, bilal, bill, birgit, birte, bjarke, björn, blake, blessing, bob, bogdan, boris, brad, bram, brandon
  brenda, brendan, brett, brian, bridget, brigitte, britta, bronwyn, brooke, bruce, bruno, bryan, burak, burkhard
  caitlin, caleb, callum, cameron, camila, camille, cara, carina, carl, carla, carlo, carlos, carmen, carol, carola
  carolin, carolina, caroline, carrie, carsten, casey, caspar, catalina, catarina, catherine, cathy, cecilia, cedric
  celia, celine, cem, chad, chandra, charles, charlie, charlotte, chen, cheryl, chiamaka, chiara, chidi, chinedu
  chioma, chipo, chloe, chris, christa, christian, christiane, christina, christine, christoph, christopher, chukwuma
  ciara, ciaran, cindy, claire, clara, clare, claudia, claudio, claus, clemence, clemens, clive, cody, colin, colm
  connor, conor, constantin, constanze, cora, cordelia, cordula, corinna, cormac, cornelia, cosima, courtney, craig
  cristina, curtis, cynthia, dagmar, daisuke, daisy, dalia, damian, damien, dan, dana, daniel, daniela, daniele
  danielle, danny, daphne, daria, dario, darius, darren, dashiell, dave, david, davide, dawit, dean, debbie, deborah
  declan, deepa, deepak, deirdre, delphine, denis, denise, deniz, dennis, derek, derya, desmond, detlef, devon, diana
  diane, diego, dieter, dietlinde, dietmar, dilara, dimitri, dimitris, dina, dinesh, dirk, divya, dmitri, dominic
  dominik, dominique, donald, donna, dora, doris, dorothea, dorothy, doug, douglas, dov, dragan, duncan, dylan, dörte
  ebru, eckhard, ed, eddie, edeltraud, edgar, edith, eduardo, edward, edwina, efua, eileen, eilidh, eitan, ekaterina
  elaine, eleanor, elena, eleni, eli, elias, elif, elijah, elin, elisa, elisabeth, elise, eliza, elizabeth, elke, ella
  ellen, ellie, elliot, elodie, eloise, elsa, elspeth, emeka, emil, emilia, emilie, emilio, emily, emine, emma
  emmanuel, emre, enno, enrico, enrique, enzo, eoghan, eoin, eric, erica, erik, erika, erin, ernst, esi, esperanza
  esra, esteban, esther, ethan, etienne, eugene, eva, evan, eve, evelyn, ewa, ewan, ezra, fabian, fabienne, fabio
  faisal, faith, falk, farah, farid, farida, farouk, fatih, fatima, fatma, fatou, federica, federico, felicia
  felicity, felipe, felix, femi, ferdinand, fergus, fernanda, fernando, fiete, filip, filippo, finn, fiona, fionnuala
  fleur, flora, florence, florian, frances, francesca, francesco, francis, francisco, francois, frank, franz
  franziska, fraser, frauke, fred, freddie, frederik, freya, frida, frieda, friederike, friedrich, fritz, funmi, gabi
  gabriel, gabriela, gabriele, gail, gareth, gary, gaurav, gavin, gemma, geoff, georg, george, georgia, georgina
  gerald, gerard, gerd, gerhard, gerlinde, gernot, gesa, gesine, gethin, gianluca, gianni, gideon, gillian, gina
  giorgio, giorgos, giovanni, gisela, giulia, giuseppe, glenn, gloria, gonzalo, goran, gordon, grace, graham, grant
  greg, gregor, gregory, greta, gudrun, guido, guillaume, guillermo, gundula, gunnar, gustav, gustavo, gwen, gwendolyn
  gökhan, günter, günther, hailey, hakan, hamid, hamish, hamza, hana, hank, hanna, hannah, hannes, hans, harald
  harold, harper, harriet, harry, hartmut, haruka, haruto, harvey, hasan, hassan, hattie, hauke, hazel, heather
  hector, hedda, hedwig, heidi, heike, heiko, heiner, heinrich, heinz, helen, helena, helene, helga, helmut, hendrik
  henning, henri, henrietta, henrik, henrike, henry, herbert, hermann, hilary, hilde, hildegard, hiro, hiroshi, holger
  holly, hope, horst, howard, hubert, hugh, hugo, hussein, hye, hyun, iain, ian, ibrahim, ida, ifeoma, ignacio, igor
  ikechukwu, ilka, ilona, ilse, ilya, iman, imani, imke, imogen, imran, ina, ines, inga, inge, ingeborg, ingo, ingrid
  insa, inés, ioana, irene, irina, iris, irmgard, isaac, isabel, isabella, isabelle, isla, ismail, ivan, ivana, ivo
  ivy, jack, jackie, jacob, jacqueline, jacques, jade, jae, jaime, jake, jakob, jakub, jamal, james, jamie, jamila
  jan, jana, jane, janet, janina, janine, jannik, janos, janosch, jared, jasmin, jasmine, jason, jasper, javier, jay
  jean, jeff, jeffrey, jelena, jen, jenna, jennifer, jenny, jens, jeremy, jeroen, jerome, jerry, jess, jesse, jessica
  ji, jia, jian, jill, jim, jin, jing, jo, joachim, joan, joana, joanna, joanne, joao, joaquin, jochen, jodie, joe
  joel, johan, johann, johanna, johannes, john, jon, jonah, jonas, jonathan, jonte, joost, jordan, jorge, joris, jose
  josef, joseph, josephine, josh, joshua, josie, jost, joy, joyce, juan, jude, judith, judy, jule, jules, julia
  julian, juliane, julie, julien, juliet, julio, julius, jun, june, justin, justus, jutta, jörg, jörn, jürgen, kai
  kaito, kamal, kamala, kamil, karan, karen, karim, karin, karina, karl, karla, karolina, karsten, kasia, kaspar
  katarina, katarzyna, kate, katharina, katherine, kathleen, kathrin, kathryn, kathy, katie, katja, katrin, kaveh
  kavita, kayla, keiko, keisha, keith, kelly, kemal, ken, kenji, kenneth, kenzo, kerem, kerry, kerstin, kevin, khadija
  khalid, kieran, kilian, kim, kira, kiran, kirsten, kirsty, klara, klaus, knut, kofi, konrad, konstantin, korbinian
  kostas, kristin, kristina, krzysztof, kurt, kwabena, kwame, kwesi, kyle, lachlan, laila, lakshmi, lara, larissa
  larry, lars, lasse, laura, lauren, laurent, lawrence, layla, lea, leah, leandro, lee, leila, leilani, lena, lennard
  lennart, leo, leon, leonard, leonardo, leonie, leopold, leslie, levi, levin, lewis, leyla, li, liam, liesel, lila
  lilian, lilly, lily, lin, lina, linda, lindiwe, lindsay, ling, linh, linus, lionel, lisa, liv, liz, logan, lola
  lorcan, lorenz, lorenzo, lorna, lorraine, lothar, lotta, lotte, louis, louisa, louise, luc, luca, lucas, lucia, lucy
  ludger, ludmila, ludovica, ludwig, luigi, luis, luisa, luise, luka, lukas, lukasz, luke, lutz, lydia, lynn, maarten
  maciej, madeleine, madison, mads, maeve, magda, magdalena, maggie, magnus, mahmoud, mai, maik, maike, maja, malcolm
  malik, malin, malte, mamadou, mandla, mandy, manfred, manish, manon, manuel, manuela, mara, marc, marcel, marcin
  marco, marcos, marcus, mareike, marek, maren, margaret, margaux, margit, margot, marguerite, maria, mariam, mariana
  marianne, marie, marieke, marina, mario, marion, marisa, marisol, marit, marius, mark, marko, markus, marlen
  marlene, marlies, marta, martha, martin, martina, marvin, mary, maryam, massimo, mateo, mateusz, mathias, mathieu
  mathilde, matilda, mats, matt, matteo, matthew, matthias, maureen, maurice, max, maxim, maxime, maximilian, may
  maya, mbali, meera, meg, megan, mehdi, mehmet, mei, meike, melanie, melina, melissa, meredith, merle, mia, michael
  michaela, michal, michel, michele, michelle, miguel, mika, mike, mikhail, mikkel, mila, milan, milena, miles, milo
  min, mina, ming, minh, mira, miranda, mirela, miriam, mirjam, mirko, mohamed, mohammad, mohammed, molly, mona
  monica, monika, monique, morgan, moritz, moses, muhammad, murat, murdo, mustafa, nabil, nadia, nadine, nadja, nancy
  nandini, naomi, nasrin, nasser, natalia, natalie, natasha, nate, nathalie, nathan, naveen, neha, neil, nele, nelson
  ngozi, nia, niall, niamh, nicholas, nick, nico, nicola, nicolas, nicole, niels, nieves, nigel, nikhil, niklas, niko
  nikola, nikolai, nikos, nils, nina, nisha, nkechi, nnamdi, noa, noah, noel, noemi, nomvula, noor, nora, norbert
  norman, nour, nuno, nur, nuri, nuria, obinna, odile, oisin, olaf, ole, oleg, oleksandr, olena, olga, oliver, olivia
  olivier, ollie, olu, olumide, oluwaseun, omar, omid, orla, orsolya, oscar, oskar, ottavia, ottmar, otto, owen, pablo
  padraig, paige, paloma, pam, pamela, paola, paolo, parisa, parveen, pascal, patricia, patrick, paul, paula, paulina
  pauline, paulo, pavel, pawel, pedro, peggy, penelope, penny, pernille, pete, peter, petra, phil, philip, philipp
  philippa, philippe, philomena, phoebe, pia, pierre, piet, pieter, pietro, pilar, piotr, pooja, poppy, pradeep
  pranav, preeti, priscilla, priya, priyanka, prudence, quentin, quinn, quirin, rachel, radoslav, radu, rafael, rahel
  rahul, rainer, raj, rajesh, ralf, ralph, rami, ramon, ramona, rana, rania, raphael, raquel, rashid, rasmus, raul
  ravi, ravindra, ray, raymond, rebecca, rebekka, reggie, regina, reinhard, remi, renata, renate, rene, reto, reza
  rhiannon, rhys, ricarda, ricardo, riccardo, richard, rick, rita, rob, robert, roberta, roberto, robin, rodrigo
  roger, rohan, rohit, roisin, roland, rolf, roman, romy, ron, ronan, ronja, ronny, rory, rosa, rosalie, rosalind
  rosario, rose, rosie, ross, roswitha, rowan, roxana, roy, ruben, ruby, rudolf, rui, rukmini, rupert, russell, ruth
  ryan, rüdiger, sabine, sabrina, sadia, sakura, salim, sally, salma, salvador, salvatore, sam, samantha, sami, samir
  samira, samuel, sana, sandeep, sander, sandra, sandro, sanjay, sanne, santiago, saoirse, sara, sarah, sascha, sasha
  saskia, satoshi, scott, seamus, sean, sebastian, sebnem, selin, selina, selma, serdar, serena, sergei, sergio
  serkan, seth, severin, shane, shannon, sharon, shaun, sheila, shirin, shreya, sian, siddharth, siegfried, siegmund
  sienna, sigrid, sigrun, silke, silvia, simon, simona, simone, sina, sinead, siobhan, sipho, smilla, sneha, sofia
  sofie, solveig, sonia, sonja, sophia, sophie, soraya, spencer, stacey, stanley, stavros, stefan, stefanie, stefano
  steffen, steffi, stella, stellan, stephan, stephanie, stephen, steve, steven, stuart, sue, sunil, sunita, sunniva
  suresh, susan, susana, susanne, suzanne, svea, sven, svenja, svetlana, svitlana, sybille, sylvia, sylvie, sönke
  sören, tabea, takashi, takeshi, takumi, talia, tamar, tamara, tania, tanja, tanya, tara, tarek, tariq, tatiana
  tatjana, taylor, ted, temi, tendai, teresa, terry, tess, tessa, thabo, thaddeus, thandiwe, thea, thekla, theo
  theresa, thiago, thibault, thierry, thijs, thilo, thomas, thorsten, thulani, tiago, tiffany, till, tillmann, tilman
  tim, timo, timothy, tina, tobi, tobias, toby, todd, tom, tomas, tomasz, tommaso, tommy, toni, tony, torben, torsten
  torvald, tracy, travis, trevor, tristan, tuan, tunde, tuomas, tyler, uche, udo, ulf, ulla, ulrich, ulrike, uma, umar
  urs, ursula, usman, uta, ute, uwe, uzma, valentin, valentina, valeria, valerie, vanessa, vera, verena, veronica
  veronika, vicky, victor, victoria, vijay, vikram, viktor, viktoria, vincent, vinh, vinzenz, viola, violet, vivek
  vivian, vivien, vladimir, volker, waleed, walter, waltraud, wanda, wanjiru, warren, wayne, wei, wendelin, wendy
  werner, wesley, wiebke, wilhelm, wilhelmina, will, willem, william, wim, winifred, wojciech, wojtek, wolfgang
  wolfram, wouter, xaver, xavier, xenia, xiao, ximena, xin, xiomara, xiu, yan, yana, yannick, yara, yasmin, yasmine
  yaw, yevgenia, yi, ying, yolanda, yosef, yousef, youssef, yu, yuki, yulia, yumi, yuna, yuri, yusra, yusuf, yves
  yvonne, zach, zachary, zainab, zanele, zara, zehra, zeynep, zoe, zofia, zoltan, zoran, zubair, åsa, ömer, özlem`);
