import { createWordSet } from '../words';

export const HONORIFICS = createWordSet(`
  adv, arch, arq, avv, ca, capt, col, lt, maj, dame, dent, di, dipl, doctor, dott, doz, dr, dra, drs, eng, engr, er, fh, frau, geom
  habil, herr, hon, ing, inż, ir, iur, jun, jur, lic, mag, maître, me, med, mgr, miss, mlle,  mmag, mme, mr, mrs, ms, mx, nat, oec
  pd, phil, pol, priv, prof, professor, ra, rer, rev, sir, sr, sra, stb, techn, univ, vet`);

export const CREDENTIALS = createWordSet(`
  aca, acc, acca, aia, ap, ba, bds, beng, bs, bsc, ca, cbe, ceng, cfa, cfp, chfc, cipd, cissp, clu, cma, cpa, crs, cta
  dc, dds, dmd, do, dpt, dvm, edd, emba, esq, fca, fcca, frcs, frics, frs, frse, gri, hons, jd,  kbe, kc, lcsw, leed, llb
  llm, lmft, ma, mba, mbbs, mbe, mcipd, mcips, mcsp, md, meng, mfa, mice, mph, mrcvs, mrics, ms, msc, np, obe, od, pcc
  pe, peng, pharmd, phd, pmp, psyd, rd, riba, rn, shrmcp`);

export const NAME_PARTICLES = createWordSet(`
  al, bin, binti, da, das, de, del, della, den, der, di, do, dos, du, e, el, la, le, ten, ter, van, vom, von, y, zu
  zur`);

/** Frequent given names. They are one signal among several, so other names are found too. */
export const GIVEN_NAMES = createWordSet(`
  aaron, abdul, adam, adrian, ahmed, ahmet, aisha, alan, albert, alberto, alejandro, alessandro, alex, alexander
  alexandra, ali, alice, alicia, alison, amanda, amelia, amir, amit, amy, ana, anders, andre, andrea, andreas, andrew
  angela, anil, anita, anja, ann, anna, anne, annika, anthony, antoine, anton, antonio, arjun, arthur, ashley, astrid
  axel, ayse, barbara, ben, benjamin, bernd, bettina, bill, birgit, bob, brian, brigitte, bruno, camille, carl, carla
  carlos, carmen, carol, caroline, catherine, charles, charlotte, chen, chloe, chris, christian, christina, christine
  christoph, christopher, claire, clara, claudia, colin, craig, cristina, dan, daniel, daniela, dave, david, deborah
  deepak, dennis, diana, diego, dieter, dirk, dominik, donna, douglas, edward, elena, elisabeth, elizabeth, ellen
  emily, emma, emre, eric, erik, erika, eva, fabian, fatima, felix, fernando, fiona, florian, frances, francesca
  francesco, francisco, francois, frank, franz, franziska, gabriel, gabriele, gary, georg, george, gerhard, giovanni
  giulia, giuseppe, grace, graham, greg, gregory, hannah, hans, harry, hassan, heather, heike, heinz, helen, helena
  helmut, henrik, henry, hiroshi, holger, hugo, ian, ida, ines, ingrid, irene, isabel, isabelle, ivan, jack, jacob
  jakob, james, jamie, jan, jana, jane, janet, jason, javier, jean, jeff, jeffrey, jennifer, jens, jeroen, jessica
  jim, joachim, joanna, joao, joe, johan, johann, johanna, johannes, john, jonas, jonathan, jorg, jorge, jose, josef
  joseph, joshua, juan, judith, julia, julian, julie, julien, jurgen, justin, kai, karen, karin, karl, katarzyna, kate
  katharina, katherine, katja, katrin, keith, kelly, kenji, kenneth, kerstin, kevin, kim, klaus, lars, laura, lauren
  laurent, lea, lena, leo, leon, liam, linda, lisa, lorenzo, louis, louise, luca, lucas, lucia, lucy, luis, lukas
  luke, manfred, manuel, marc, marcel, marco, marcus, margaret, maria, marie, marina, mario, marion, mark, markus
  marta, martin, martina, mary, mathieu, matt, matteo, matthew, matthias, max, maximilian, maya, megan, mehmet, mei
  melanie, melissa, michael, michaela, michel, michelle, miguel, mike, miriam, mohamed, mohammed, monica, monika
  moritz, muhammad, nadia, nadine, nancy, natalie, nathalie, nathan, neha, neil, nicholas, nick, nicolas, nicole
  niklas, nils, nina, noah, oliver, olivia, olivier, omar, oscar, pablo, paolo, pascal, patricia, patrick, paul, paula
  pedro, peter, petra, philip, philipp, philippe, pierre, pieter, piotr, priya, rachel, rafael, rahul, rainer, raj
  rajesh, ralf, ravi, rebecca, renate, ricardo, richard, rita, rob, robert, roberto, robin, roger, roland, rolf, rosa
  ruth, ryan, sabine, sam, samantha, samuel, sandra, sanjay, sara, sarah, scott, sean, sebastian, sergio, sharon
  silke, silvia, simon, simone, sofia, sonja, sophia, sophie, stefan, stefanie, stefano, stephan, stephanie, stephen
  steve, steven, sunil, susan, susanne, sven, tanja, teresa, thomas, thorsten, tim, timothy, tina, tobias, tom, tomasz
  tony, ulrich, ulrike, ursula, ute, uwe, valentina, vanessa, vera, victor, victoria, vikram, vincent, walter, wei
  werner, william, wolfgang, yuki, yusuf, yvonne, zoe`);
