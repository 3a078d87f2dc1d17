import { definePhrases } from '../text/PhraseTable';

/** Given names, which mark a person where capitalization cannot: in dictated text and among German nouns. */
export const FIRST_NAMES = definePhrases(`
  aaron, abby, abdel, abdi, abdul, abdullah, abdullahi, abebe, abel, abena, abhishek, abigail, abimbola, achim, ada
  adaeze, adam, adaora, addison, adebayo, adelaide, adele, adelheid, adeola, adil, aditi, aditya, adnan, adrian
  adriana, adrienne, afua, agata, agatha, agathe, agnes, agnieszka, ahmad, ahmed, aidan, aiko, ainsley, aisha
  aisling, ajay, akash, akin, akira, akosua, akua, alan, alaric, alasdair, alba, albert, alberto, albrecht, aldo
  alec, alejandra, alejandro, aleksander, aleksandra, alessandra, alessandro, alessia, alex, alexa, alexander
  alexandra, alexei, alexis, alfie, alfonso, alfred, ali, alice, alicia, alina, alison, alistair, aliyah, allegra
  alma, almut, alois, alon, alphonse, althea, alvaro, alyssa, amadou, amal, amalia, amanda, amani, amara, amber
  ambrose, amelia, amelie, amin, amina, amir, amira, amit, amos, amy, ana, anand, ananya, anastasia, anatoly, anders
  andi, andras, andre, andrea, andreas, andrei, andres, andrew, andrzej, andy, aneta, angela, angelica, angelika
  angelina, angelo, angus, anh, anika, aniket, anil, anita, anja, anjali, anjelica, anke, ankit, ann, anna, annabel
  annalise, anne, annegret, anneke, anneliese, annette, annie, annika, anouk, ansel, anselm, ansgar, anthea, anthony
  antje, antoine, anton, antonella, antonia, antonio, anupam, anya, aoife, aparna, april, arabella, araceli, arash
  archie, ari, ariadne, ariana, ariel, arjun, arlo, armand, armando, armin, arnaud, arne, arno, arnold, arthur
  arturo, arun, arvind, åsa, asha, ashley, ashok, ashwin, asif, astrid, athena, audrey, august, augustin, aurelia
  aurelie, aurelien, aurelio, aurora, austin, ava, avery, avi, axel, aya, ayaan, ayesha, aylin, ayo, ayodele, ayse
  ayumi, aziz, babajide, babak, babatunde, baptiste, baran, barbara, barnaby, barry, bart, bartek, bartholomew
  bartosz, bashir, bastian, bea, beate, beatrice, beatrix, beatriz, becky, ben, benedetta, benedict, benedikt
  benjamin, benno, benoit, berit, bernadette, bernard, bernardo, bernd, bernhard, bertram, beth, bethany, bettina
  betty, bianca, bilal, bill, birgit, birte, bjarke, bjarne, björn, blaise, blake, blanca, blessing, bob, bogdan
  boris, brad, bram, brandon, brenda, brendan, brett, brian, bridget, brigid, brigitte, britta, bronwyn, brooke
  bruce, bruno, bryan, bryony, burak, burkhard, caitlin, caleb, calliope, callum, calvin, cameron, camila, camille
  caoimhe, cara, carina, carl, carla, carlo, carlos, carlotta, carmela, carmen, carol, carola, carolin, carolina
  caroline, carrie, carsten, carys, casey, casimir, caspar, caspian, catalina, catarina, catherine, cathy, cecile
  cecilia, cedric, celeste, celia, celine, cem, cesar, chad, chandra, charles, charlie, charlotte, chen, cheryl
  chiamaka, chiara, chidi, chinedu, chinwe, chioma, chipo, chloe, chris, christa, christian, christiane, christina
  christine, christoph, christopher, chukwuma, ciara, ciaran, cillian, cindy, claire, clara, clare, clarissa, claudia
  claudio, claus, clemence, clemens, clementine, cleo, clive, cody, colette, colin, colm, connor, conor, conrad
  constance, constantin, constanze, consuelo, cora, cordelia, cordula, corinna, cormac, cornelia, cornelius, cosima
  cosmin, courtney, craig, cristian, cristina, curtis, cynthia, cyril, cyrus, dagmar, daisuke, daisy, dalia, damian
  damien, damon, dan, dana, daniel, daniela, daniele, danielle, danilo, danny, daphne, dara, daria, dario, darius
  darragh, darren, dashiell, dave, david, davide, dawit, dean, debbie, deborah, declan, deepa, deepak, deirdre, delia
  delphine, demetrius, denis, denise, deniz, dennis, derek, derya, desmond, detlef, devon, diana, diane, diego
  dieter, dietlinde, dietmar, dilara, dimitra, dimitri, dimitris, dina, dinesh, diogo, dirk, divya, dmitri, dmitry
  dolores, dominic, dominik, dominika, dominique, donal, donald, donna, dora, dorian, doris, dorota, dorothea
  dorothy, dörte, doug, douglas, dov, dragan, duncan, dusan, dylan, eamon, ebba, eberhard, ebru, eckhard, ed, edda
  eddie, edeltraud, edgar, edith, edmund, eduardo, edward, edwin, edwina, efe, efua, eileen, eilidh, einar, eitan
  ekaterina, elaine, eleanor, elena, eleni, eleonora, eli, elias, elif, elijah, elin, elio, elisa, elisabeth, elise
  eliza, elizabeth, elke, ella, ellen, ellie, elliot, elodie, eloise, elsa, elspeth, elvira, emeka, emil, emilia
  emiliano, emilie, emilio, emily, emine, emma, emmanuel, emmett, emre, enno, enrico, enrique, enzo, eoghan, eoin
  ephraim, erasmus, eric, erica, erik, erika, erin, ernesto, ernst, esi, esme, esperanza, esra, esteban, estelle
  esther, ethan, etienne, euan, eugene, eugenia, eva, evan, evander, evangeline, eve, evelyn, ewa, ewan, ezekiel
  ezra, fabian, fabienne, fabio, fabrizio, faisal, faith, falk, farah, farhan, farid, farida, farouk, fatih, fatima
  fatma, fatou, federica, federico, felicia, felicity, felipe, felix, femi, fenella, ferdinand, fergal, fergus
  fernanda, fernando, fiete, filip, filippo, finlay, finn, fiona, fionn, fionnuala, flavia, fleur, flora, florence
  florian, folake, folasade, frances, francesca, francesco, francis, francisco, francois, frank, franz, franziska
  fraser, frauke, fred, freddie, frederik, freya, frida, fridolin, frieda, friederike, friedrich, fritz, funmi, gabi
  gabor, gabriel, gabriela, gabriele, gail, gareth, gary, gaspard, gaurav, gavin, gemma, genevieve, geoff, georg
  george, georgia, georgina, gerald, geraldine, gerard, gerd, gerhard, gerlinde, gernot, gerrit, gesa, gesine, gethin
  gianluca, gianni, gideon, gilles, gillian, gina, giorgio, giorgos, giovanna, giovanni, gisela, giulia, giuseppe
  glenn, gloria, gökhan, gonzalo, goran, gordon, gottfried, grace, graciela, graham, grainne, grant, greg, gregor
  gregory, greta, griselda, guadalupe, gudrun, guido, guillaume, guillermo, gundula, gunnar, günter, günther, gustav
  gustavo, gwen, gwendolyn, gwyneth, habib, hailey, hakan, hamid, hamish, hamza, hana, hank, hanna, hannah, hannelore
  hannes, hans, harald, harold, harper, harriet, harry, hartmut, haruka, haruto, harvey, hasan, hassan, hattie, hauke
  hazel, heather, hector, hedda, hedwig, heidi, heike, heiko, heiner, heinrich, heinz, helen, helena, helene, helga
  helmut, hendrik, henning, henri, henrietta, henrik, henrike, henry, herbert, hermann, hermione, hideo, hilary
  hilde, hildegard, hiro, hiroko, hiroshi, holger, hollis, holly, hope, horatio, horst, howard, hubert, hugh, hugo
  hussein, huw, hye, hyun, iain, ian, ibrahim, ida, idris, ifeanyi, ifeoma, ignacio, igor, ikechukwu, ikenna, ilka
  ilona, ilse, ilya, iman, imani, imke, imogen, imran, ina, inaya, indira, inés, inga, inge, ingeborg, ingo, ingrid
  ingvar, insa, ioana, ioannis, irene, irina, iris, irmgard, isaac, isabel, isabella, isabelle, isadora, isaiah
  ishaan, isidore, isla, ismail, isolde, istvan, ivan, ivana, ivo, ivy, iwona, jacinta, jack, jackie, jacob, jacopo
  jacqueline, jacques, jade, jae, jaime, jake, jakob, jakub, jamal, james, jamie, jamila, jan, jana, jane, janek
  janet, janina, janine, janne, jannik, janos, janosch, jared, jarek, jaroslav, jasmin, jasmine, jason, jasper
  javier, jay, jean, jeff, jeffrey, jelena, jemima, jen, jenna, jennifer, jenny, jens, jeremy, jeroen, jerome, jerry
  jesper, jess, jesse, jessica, ji, jia, jian, jill, jim, jin, jing, jiro, jo, joachim, joan, joana, joanna, joanne
  joao, joaquin, jochen, jodie, joe, joel, johan, johann, johanna, johannes, john, jolanta, jon, jonah, jonas
  jonathan, jonte, joon, joost, jordan, jordi, jörg, jorge, joris, jörn, jose, josef, josefine, joseph, josephine
  josh, joshua, josiah, josie, jost, joy, joyce, juan, jude, judith, judy, jule, jules, julia, julian, juliane, julie
  julien, juliet, julio, julius, jun, june, juniper, jürgen, justin, justus, jutta, jyoti, kai, kaito, kalinda, kamal
  kamala, kamil, karan, karen, karim, karin, karina, karl, karla, karolina, karsten, kasia, kaspar, katarina
  katarzyna, kate, katharina, katherine, kathleen, kathrin, kathryn, kathy, katie, katja, katrin, kaveh, kavita
  kayla, kayode, kazuo, keiko, keisha, keith, kelechi, kelly, kemal, kemi, ken, kenji, kenneth, kenta, kenzo, kerem
  kerry, kerstin, kevin, khadija, khalid, kieran, kilian, kim, kira, kiran, kirsten, kirsty, klaas, klara, klaus
  knut, kofi, kojo, konrad, konstantin, korbinian, kostas, kristin, kristina, kristof, krzysztof, kurt, kwabena
  kwame, kwesi, kyle, lachlan, laila, lakshmi, lamar, lara, larissa, larry, lars, lasse, laszlo, latoya, laura
  lauren, laurent, lavinia, lawrence, layla, lea, leah, leander, leandro, lee, leif, leila, leilani, lena, lennard
  lennart, leo, leocadia, leon, leonard, leonardo, leonie, leonor, leopold, leslie, leticia, levent, levi, levin
  lewis, leyla, li, liam, lieke, liesel, lieselotte, lila, lilian, lilly, lily, lin, lina, linda, lindiwe, lindsay
  ling, linh, linnea, linus, lionel, lior, lisa, liv, livia, liz, logan, lola, lorcan, lorenz, lorenzo, lorna
  lorraine, lothar, lotta, lotte, louis, louisa, louise, lourdes, luc, luca, lucas, lucia, lucian, luciana, lucinda
  lucy, ludger, ludmila, ludovic, ludovica, ludwig, luigi, luis, luisa, luise, luka, lukas, lukasz, luke, lutz, lydia
  lynn, lysander, maarten, maciej, madeleine, madhav, madison, mads, maelle, maeve, magda, magdalena, maggie, magnus
  mahmoud, mai, maik, maike, mairead, maja, malachi, malcolm, malik, malin, malte, mamadou, mandla, mandy, manfred
  manish, manoj, manon, manuel, manuela, mara, marc, marcel, marcelo, marcin, marco, marcos, marcus, mareike, marek
  maren, margaret, margarethe, margaux, margit, margot, marguerite, maria, mariam, mariana, marianne, marie, marieke
  marina, mario, marion, marisa, marisol, marit, marius, marjorie, mark, marko, markus, marlen, marlene, marlies
  marlon, marnie, marta, marten, martha, martin, martina, marvin, mary, maryam, massimo, mateo, mateusz, mathias
  mathieu, mathilde, matilda, mats, matt, matteo, matthew, matthias, maureen, maurice, mauricio, max, maxim, maxime
  maximilian, may, maya, mbali, meera, meg, megan, mehdi, mehmet, mei, meike, melanie, melek, melina, melissa
  mercedes, meredith, merle, mette, mia, michael, michaela, michal, michel, michele, michelle, miguel, mihai, mika
  mikael, mike, mikhail, mikkel, mila, milan, milena, miles, milo, milos, min, mina, ming, minh, mira, miranda, mirek
  mirela, miriam, mirjam, mirko, miroslav, misaki, moana, mohamed, mohammad, mohammed, moira, molly, mona, monica
  monika, monique, montgomery, morag, morgan, moritz, morten, moses, muhammad, murat, murdo, mustafa, myles, nabil
  nadia, nadine, nadir, nadja, naledi, nam, nanami, nancy, nandini, naomi, nasir, nasrin, nasser, natalia, natalie
  natasha, nate, nathalie, nathan, nathaniel, naveen, neha, neil, nele, nell, nelson, nepomuk, nerys, ngozi, nia
  niall, niamh, nicholas, nick, nico, nicola, nicolas, nicole, nicolo, niels, nieves, nigel, nikhil, niklas, niko
  nikola, nikolai, nikos, nils, nina, nisha, nkechi, nnamdi, noa, noah, noel, noemi, nomvula, noor, nora, norbert
  norman, nour, nuala, nuno, nur, nuri, nuria, obinna, octavia, odette, odile, oisin, oksana, olaf, olamide, ole
  oleg, oleksandr, olena, olga, oliver, olivia, olivier, ollie, olu, olufemi, olumide, oluwaseun, omar, ömer, omid
  ondrej, oona, ophelia, oriana, orla, orlando, orsolya, ortwin, oscar, oskar, osman, oswald, ottavia, ottilie
  ottmar, otto, owain, owen, özlem, pablo, padma, padraig, paige, paloma, pam, pamela, paola, paolo, parisa, parveen
  pascal, patrice, patricia, patrick, paul, paula, paulina, pauline, paulo, pavel, pavlo, pawel, pedro, peggy
  penelope, penny, percy, pernille, perpetua, pete, peter, petra, petros, phil, philip, philipp, philippa, philippe
  philomena, phoebe, phuong, pia, pierre, piet, pieter, pietro, pilar, piotr, pooja, poppy, pradeep, prakash, pranav
  preeti, priscilla, priya, priyanka, prudence, quentin, quinn, quirin, rachel, radek, radoslav, radu, rafael
  rafaela, ragnar, ragnhild, rahel, rahul, raimund, rainer, raj, rajesh, ralf, ralph, ramesh, rami, ramon, ramona
  rana, rania, raphael, raquel, rashid, rashida, rasmus, raul, ravi, ravindra, ray, raymond, rebecca, rebekka, reggie
  regina, reinhard, reinhold, remi, remy, renata, renate, rene, renzo, reto, reuben, reza, rhiannon, rhys, ricarda
  ricardo, riccardo, richard, rick, rieke, rita, rob, robert, roberta, roberto, robin, rocco, roderick, rodrigo
  roger, rohan, rohit, roisin, roland, rolf, roman, romy, ron, ronan, ronja, ronny, rory, rosa, rosalie, rosalind
  rosamund, rosario, rose, rosie, ross, roswitha, rowan, rowena, roxana, roy, ruairi, ruben, ruby, rüdiger, rudolf
  rufus, rui, rukmini, rupert, ruslan, russell, ruth, ryan, sabine, sabrina, sadia, sakura, salim, sally, salma
  salvador, salvatore, sam, samantha, sami, samir, samira, samuel, sana, sandeep, sander, sandra, sandro, sanjay
  sanna, sanne, santiago, saoirse, sara, sarah, sascha, sasha, saskia, satoshi, scott, seamus, sean, sebastian
  sebastien, sebnem, selin, selina, selma, seraphina, serdar, serena, sergei, sergio, serkan, seth, severin, shabnam
  shane, shannon, sharon, shaun, shauna, sheila, shirin, shreya, shun, sian, sibel, siddharth, siegfried, siegmund
  sienna, sigrid, sigrun, silas, silke, silvia, simon, simona, simone, simran, sina, sinan, sinead, siobhan, sipho
  siri, smilla, sneha, sofia, sofie, solveig, sonia, sonja, sönke, sophia, sophie, soraya, sören, spencer, stacey
  stanislav, stanley, stavros, stefan, stefanie, stefano, steffen, steffi, stella, stellan, stephan, stephanie
  stephen, steve, steven, stuart, sue, suki, suleiman, sunil, sunita, sunniva, suresh, susan, susana, susanne
  suzanne, svea, sven, svenja, svetlana, svitlana, sybille, sylvia, sylvie, tabea, tabitha, tadeusz, takashi, takeshi
  takumi, talia, tamar, tamara, tamsin, tania, tanja, tanvi, tanya, tara, tarek, tariq, tatiana, tatjana, taylor, ted
  temi, tendai, teodor, teodora, teresa, terry, tess, tessa, thabo, thaddeus, thandeka, thandiwe, thea, thekla, theo
  theodora, theresa, thiago, thibault, thierry, thies, thijs, thilo, thomas, thorben, thorsten, thulani, tiago, tibor
  tiffany, tilda, till, tillmann, tilman, tim, timo, timothy, tina, tobi, tobiah, tobias, toby, todd, tom, tomas
  tomasz, tommaso, tommy, tomoko, toni, tony, torben, torsten, torvald, tracy, traugott, travis, trevor, tristan
  tuan, tunde, tuomas, tyler, uche, udo, ulf, ulla, ulrich, ulrike, uma, umar, urs, ursula, usha, usman, uta, ute
  uwe, uzma, valentin, valentina, valeria, valerie, vanessa, vasco, vasily, veit, vera, verena, veronica, veronika
  vicky, victor, victoria, vijay, vikram, viktor, viktoria, vincent, vincenzo, vinh, vinod, vinzenz, viola, violet
  violeta, vivek, vivian, vivien, vivienne, vladimir, volker, volkmar, waleed, walter, waltraud, wanda, wanjiru
  warren, wayne, wei, wendelin, wendell, wendy, wenke, werner, wes, wesley, wiebke, wilfred, wilfried, wilhelm
  wilhelmina, will, willem, william, wim, winifred, wojciech, wojtek, wolfgang, wolfram, wouter, xaver, xavier, xenia
  xiao, ximena, xin, xiomara, xiu, yan, yana, yannick, yara, yasemin, yasmin, yasmine, yaw, yetunde, yevgenia, yi
  ying, yolanda, yosef, yousef, youssef, yu, yuki, yuko, yulia, yumi, yuna, yuri, yusra, yusuf, yves, yvette, yvonne
  zach, zachary, zahra, zainab, zanele, zara, zehra, zeynep, zoe, zofia, zoltan, zora, zoran, zsofia, zubair, zuzana`);
