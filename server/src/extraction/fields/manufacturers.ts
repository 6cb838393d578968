/** Makers of household goods whose names are not also common words on a receipt. */
export const MANUFACTURERS = `
  Acer, AEG, Asus, Bauknecht, Baxi, Beko, Bissell, Blomberg, Bosch, Bose, Braun, Breville, Canon,
  Daikin, De'Longhi, DeLonghi, Dell, DeWalt, Dyson, Electrolux, Epson, Fisher & Paykel, Frigidaire,
  Gaggenau, Gardena, Gorenje, Grohe, Grundig, Haier, Hansgrohe, Hisense, Hitachi, Honeywell, Hoover,
  Hotpoint, Husqvarna, Indesit, iRobot, JBL, Kärcher, Kenmore, Kenwood, KitchenAid, Krups, Lenovo,
  LG, Liebherr, Makita, Maytag, Miele, Mitsubishi, Morphy Richards, Neff, Nespresso, Nikon,
  Panasonic, Philips, Rangemaster, Rheem, Russell Hobbs, Ryobi, Samsung, Siemens, Smeg, Sonos, Sony,
  Stihl, TCL, Tefal, Toshiba, Vaillant, Vax, Viessmann, Whirlpool, Xiaomi, Zanussi
`
  .split(',')
  .map((name) => name.trim())
