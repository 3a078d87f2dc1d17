import { createWordSet } from '../words';

export const PHONE_LABELS = createWordSet(`
  büro, c, call, cel, cell, cellulare, celular, d, ddi, dir, direct, direkt, durchwahl, festnetz, fixe, fon, freephone
  gsm, h, handy, home, hotline, hp, kom, m, main, mob, mobiel, mobil, mobile, mobilfunk, movil, natel, o, off, office
  p, ph, phone, port, portable, puh, res, shop, studio, t, tel, tele, telefon, telefone, telefono, telefoon, telephone
  text, tfno, tlf, tlfn, toll, w, whatsapp, work, zentrale`);

export const FAX_LABELS = createWordSet(`
  efax, f, facsimile, téléc, faks, fax, fx, telefax, télécopie, télécopieur`);

export const CONTACT_LABELS = createWordSet(`
  address, adresse, contact, e, email, ext, fb, follow, ig, instagram, internet, kontakt, linkedin, mail, skype
  twitter, url, us, web, website, www, xing`);

/** Words that precede company, tax, bank and licence numbers. */
export const REGISTRY_LABELS = createWordSet(`
  abn, account, acn, amtsgericht, bic, blz, box, bre, btw, charity, che, cif, cin, cnpj, company, cpf, cvr, dre, ein
  firmenbuch, fn, gst, gstin, handelsregister, hra, hrb, iban, idnr, iso, iva, konto, krs, kvk, lic, licence, license
  mwst, nif, nip, nmls, npi, nzbn, org, orgnr, piva, postfach, rcs, reg, registered, registration, regon, rera, siren
  siret, steuer, steuernummer, stnr, tva, uen, uid, ust, ustid, vat`);

export const SLOGAN_WORDS = createWordSet(`
  appointment, appointments, certified, dal, dein, deine, depuis, desde, every, ihr, ihre, ihren, insured, licensed
  mit, notre, nous, our, quality, seit, serving, since, sinds, specialists, specializing, su, termine, that, trusted
  tu, unser, unsere, vereinbarung, vos, votre, vous, we, wir, you, your`);
