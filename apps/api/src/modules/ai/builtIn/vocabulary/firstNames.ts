import { definePhrases } from '../text/PhraseTable';

/** Given names, which mark a person where capitalization cannot: in dictated text and among German nouns. */
export const FIRST_NAMES = definePhrases(`
  aaron, abby, abdi, abdul, abdullah, abel, abena, abigail, achim, ada, adaeze, adam, addison, adele, adil, aditi
  aditya, adnan, adrian, adriana, agata, agnes, agnieszka, ahmad, ahmed, aidan, aiko, aisha, aisling, ajay, akira
  akua, alan, alba, albert, alberto, alejandra, alejandro, aleksander, aleksandra, alessandro, alessia, alex, alexa
  alexander, alexandra, alexei, alexis, alfie, alfred, ali, alice, alicia, alina, alison, alistair, alma, alois
  alvaro, alyssa, amal, amanda, amara, amber, amelia, amelie, amin, amina, amir, amira, amit, amy, ana, ananya
  anastasia, anders, andi, andre, andrea, andreas, andrei, andres, andrew, andrzej, andy, angela, angelika, angelo
  angus, anika, anil, anita, anja, anjali, anke, ann, anna, annabel, anne, annette, annie, annika, anouk, anthony
  antje, antoine, anton, antonia, antonio, anya, aoife, april, arash, archie, ari, ariana, arjun, armin, arne, arno
  arthur, arun, arvind, asha, ashley, ashok, asif, astrid, audrey, august, aurelie, aurora, austin, ava, avery, axel
  aya, ayaan, aylin, ayse, ayumi, aziz, babak, barbara, barry, bart, bashir, bastian, bea, beate, beatrice, beatriz
  becky, ben, benedikt, benjamin, benno, berit, bernadette, bernard, bernd, bernhard, beth, bethany, bettina, betty
  bianca, bilal, bill, birgit, birte, björn, blake, blessing, bob, bogdan, boris, brad, bram, brandon, brenda, brendan
  brett, brian, bridget, brigitte, britta, brooke, bruce, bruno, bryan, burak, burkhard, caitlin, caleb, callum
  cameron, camila, camille, cara, carina, carl, carla, carlo, carlos, carmen, carol, carola, carolin, carolina
  caroline, carrie, carsten, casey, caspar, catalina, catarina, catherine, cathy, cecilia, cedric, celia, celine, cem
  chad, chandra, charles, charlie, charlotte, chen, cheryl, chiamaka, chiara, chidi, chinedu, chioma, chloe, chris
  christa, christian, christiane, christina, christine, christoph, christopher, ciara, ciaran, cindy, claire, clara
  clare, claudia, claudio, claus, clemens, clive, cody, colin, colm, connor, conor, constantin, constanze, cora
  corinna, cormac, cornelia, courtney, craig, cristina, curtis, cynthia, dagmar, daisuke, daisy, dalia, damian, damien
  dan, dana, daniel, daniela, daniele, danielle, danny, daphne, daria, dario, darius, darren, dave, david, davide
  dawit, dean, debbie, deborah, declan, deepa, deepak, deirdre, delphine, denis, denise, deniz, dennis, derek, derya
  desmond, detlef, devon, diana, diane, diego, dieter, dietmar, dilara, dimitri, dimitris, dina, dinesh, dirk, divya
  dmitri, dominic, dominik, dominique, donald, donna, dora, doris, dorothea, dorothy, doug, douglas, duncan, dylan
  ebru, ed, eddie, edgar, edith, eduardo, edward, efua, eileen, ekaterina, elaine, eleanor, elena, eleni, eli, elias
  elif, elijah, elin, elisa, elisabeth, elise, eliza, elizabeth, elke, ella, ellen, ellie, elliot, elodie, eloise
  elsa, emeka, emil, emilia, emilie, emilio, emily, emine, emma, emmanuel, emre, enrico, enrique, enzo, eoin, eric
  erica, erik, erika, erin, ernst, esra, esteban, esther, ethan, etienne, eugene, eva, evan, eve, evelyn, ewa, ezra
  fabian, fabienne, fabio, faisal, faith, farah, farid, farida, fatih, fatima, fatma, fatou, federica, federico
  felicia, felicity, felipe, felix, femi, ferdinand, fergus, fernanda, fernando, filip, filippo, finn, fiona, fleur
  flora, florence, florian, frances, francesca, francesco, francis, francisco, francois, frank, franz, franziska
  fraser, frauke, fred, freddie, frederik, freya, frida, frieda, friederike, friedrich, fritz, funmi, gabi, gabriel
  gabriela, gabriele, gail, gareth, gary, gaurav, gavin, gemma, geoff, georg, george, georgia, georgina, gerald
  gerard, gerd, gerhard, gesa, gianni, gideon, gillian, gina, giorgio, giorgos, giovanni, gisela, giulia, giuseppe
  glenn, gloria, gonzalo, goran, gordon, grace, graham, grant, greg, gregor, gregory, greta, gudrun, guido, guillaume
  gunnar, gustav, gustavo, gwen, günter, günther, hailey, hakan, hamid, hamish, hamza, hana, hank, hanna, hannah
  hannes, hans, harald, harold, harper, harriet, harry, haruka, haruto, harvey, hasan, hassan, hattie, hauke, hazel
  heather, hector, hedda, heidi, heike, heiko, heinrich, heinz, helen, helena, helene, helga, helmut, hendrik, henning
  henri, henrietta, henrik, henrike, henry, herbert, hermann, hilary, hilde, hiro, hiroshi, holger, holly, hope, horst
  howard, hubert, hugh, hugo, hussein, hye, iain, ian, ibrahim, ida, ifeoma, ignacio, igor, ilka, ilona, ilse, ilya
  iman, imani, imke, imogen, imran, ina, ines, inga, inge, ingo, ingrid, ioana, irene, irina, iris, isaac, isabel
  isabella, isabelle, isla, ismail, ivan, ivana, ivo, ivy, jack, jackie, jacob, jacqueline, jacques, jade, jae, jaime
  jake, jakob, jakub, jamal, james, jamie, jamila, jan, jana, jane, janet, janina, janine, jannik, janos, jared
  jasmin, jasmine, jason, jasper, javier, jay, jean, jeff, jeffrey, jelena, jen, jenna, jennifer, jenny, jens, jeremy
  jeroen, jerome, jerry, jess, jesse, jessica, ji, jia, jill, jim, jin, jing, jo, joachim, joan, joana, joanna, joanne
  joao, joaquin, jochen, jodie, joe, joel, johan, johann, johanna, johannes, john, jon, jonah, jonas, jonathan, joost
  jordan, jorge, joris, jose, josef, joseph, josephine, josh, joshua, josie, joy, joyce, juan, jude, judith, judy
  jule, jules, julia, julian, juliane, julie, julien, juliet, julio, julius, jun, june, justin, justus, jutta, jörg
  jörn, jürgen, kai, kaito, kamal, kamala, kamil, karan, karen, karim, karin, karina, karl, karla, karolina, karsten
  kasia, kaspar, katarina, katarzyna, kate, katharina, katherine, kathleen, kathrin, kathryn, kathy, katie, katja
  katrin, kavita, kayla, keiko, keisha, keith, kelly, kemal, ken, kenji, kenneth, kerem, kerry, kerstin, kevin
  khadija, khalid, kieran, kilian, kim, kira, kiran, kirsten, kirsty, klara, klaus, knut, kofi, konrad, konstantin
  kostas, kristin, kristina, krzysztof, kurt, kwabena, kwame, kyle, laila, lakshmi, lara, larissa, larry, lars, lasse
  laura, lauren, laurent, lawrence, layla, lea, leah, lee, leila, leilani, lena, lennart, leo, leon, leonard, leonardo
  leonie, leopold, leslie, levi, lewis, leyla, li, liam, lila, lilian, lilly, lily, lin, lina, linda, lindsay, ling
  linh, linus, lionel, lisa, liv, liz, logan, lola, lorenz, lorenzo, lorna, lothar, lotta, lotte, louis, louisa
  louise, luc, luca, lucas, lucia, lucy, ludwig, luigi, luis, luisa, luise, luka, lukas, lukasz, luke, lutz, lydia
  lynn, maarten, maciej, madeleine, madison, mads, maeve, magda, magdalena, maggie, magnus, mahmoud, mai, maik, maike
  maja, malcolm, malik, malin, malte, mamadou, mandy, manfred, manish, manon, manuel, manuela, mara, marc, marcel
  marcin, marco, marcos, marcus, mareike, marek, maren, margaret, margit, margot, maria, mariam, mariana, marianne
  marie, marieke, marina, mario, marion, marisa, marisol, marit, marius, mark, marko, markus, marlene, marta, martha
  martin, martina, marvin, mary, maryam, massimo, mateo, mateusz, mathias, mathieu, mathilde, matilda, mats, matt
  matteo, matthew, matthias, maureen, maurice, max, maxim, maxime, maximilian, may, maya, meera, meg, megan, mehdi
  mehmet, mei, meike, melanie, melina, melissa, meredith, merle, mia, michael, michaela, michal, michel, michele
  michelle, miguel, mika, mike, mikhail, mikkel, mila, milan, milena, miles, milo, min, mina, ming, minh, mira
  miranda, miriam, mirjam, mirko, mohamed, mohammad, mohammed, molly, mona, monica, monika, monique, morgan, moritz
  moses, muhammad, murat, mustafa, nabil, nadia, nadine, nadja, nancy, naomi, nasser, natalia, natalie, natasha, nate
  nathalie, nathan, naveen, neha, neil, nele, nelson, ngozi, nia, niall, niamh, nicholas, nick, nico, nicola, nicolas
  nicole, niels, nigel, nikhil, niklas, niko, nikola, nikolai, nikos, nils, nina, nisha, nkechi, nnamdi, noah, noel
  noemi, noor, nora, norbert, norman, nour, nuno, nur, nuria, obinna, odile, olaf, ole, oleg, olena, olga, oliver
  olivia, olivier, ollie, olu, oluwaseun, omar, omid, orla, oscar, oskar, otto, owen, pablo, padraig, paige, paloma
  pam, pamela, paola, paolo, parisa, pascal, patricia, patrick, paul, paula, paulina, pauline, paulo, pavel, pawel
  pedro, peggy, penelope, penny, pete, peter, petra, phil, philip, philipp, philippa, philippe, phoebe, pia, pierre
  pieter, pietro, pilar, piotr, pooja, poppy, pradeep, pranav, preeti, priscilla, priya, priyanka, quentin, quinn
  rachel, radu, rafael, rahel, rahul, rainer, raj, rajesh, ralf, ralph, rami, ramon, ramona, rana, rania, raphael
  raquel, rashid, rasmus, raul, ravi, ray, raymond, rebecca, rebekka, reggie, regina, reinhard, remi, renata, renate
  rene, reto, reza, rhiannon, rhys, ricarda, ricardo, riccardo, richard, rick, rita, rob, robert, roberta, roberto
  robin, rodrigo, roger, rohan, rohit, roisin, roland, rolf, roman, romy, ron, ronan, ronja, rory, rosa, rose, rosie
  ross, rowan, roxana, roy, ruben, ruby, rudolf, rui, rupert, russell, ruth, ryan, rüdiger, sabine, sabrina, sadia
  sakura, salim, sally, salma, sam, samantha, sami, samir, samira, samuel, sana, sandeep, sander, sandra, sandro
  sanjay, sanne, santiago, saoirse, sara, sarah, sascha, sasha, saskia, satoshi, scott, seamus, sean, sebastian, selin
  selina, selma, serena, sergei, sergio, serkan, seth, shane, shannon, sharon, shaun, sheila, shirin, shreya, sian
  siddharth, siegfried, sienna, sigrid, silke, silvia, simon, simona, simone, sina, sinead, siobhan, sipho, sneha
  sofia, sofie, sonia, sonja, sophia, sophie, soraya, spencer, stacey, stanley, stavros, stefan, stefanie, stefano
  steffen, steffi, stella, stephan, stephanie, stephen, steve, steven, stuart, sue, sunil, sunita, suresh, susan
  susana, susanne, suzanne, sven, svenja, svetlana, sybille, sylvia, sylvie, sören, tabea, takashi, takeshi, talia
  tamara, tania, tanja, tanya, tara, tarek, tariq, tatiana, tatjana, taylor, ted, temi, tendai, teresa, terry, tess
  tessa, thabo, thandiwe, thea, theo, theresa, thiago, thierry, thijs, thilo, thomas, thorsten, tiago, tiffany, till
  tilman, tim, timo, timothy, tina, tobi, tobias, toby, todd, tom, tomas, tomasz, tommaso, tommy, toni, tony, torben
  torsten, tracy, travis, trevor, tristan, tuan, tunde, tyler, uche, udo, ulf, ulla, ulrich, ulrike, uma, umar, urs
  ursula, usman, uta, ute, uwe, valentin, valentina, valeria, valerie, vanessa, vera, verena, veronica, veronika
  vicky, victor, victoria, vijay, vikram, viktor, viktoria, vincent, vinh, viola, violet, vivek, vivian, vivien
  vladimir, volker, walter, wanda, wanjiru, warren, wayne, wei, wendy, werner, wesley, wiebke, wilhelm, will, willem
  william, wim, wojciech, wolfgang, wouter, xavier, xenia, xiao, ximena, xin, yan, yana, yannick, yara, yasmin
  yasmine, yi, ying, yolanda, yosef, yousef, youssef, yu, yuki, yulia, yumi, yuna, yuri, yusuf, yves, yvonne, zach
  zachary, zainab, zara, zeynep, zoe, zofia, zoltan, zoran, ömer, özlem`);
