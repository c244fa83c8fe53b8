/** One hundred invented player names, roughly from the strongest to the weakest. */
export const DEMO_NAMES = `
  Kestrel|Orla|별빛늑대|Ulf|Tove|Мирон|Pim|JoJo|Rowan|ŘΛVEN
  Mirek|IronMaple|夜の狼|Saffron|DustDevil77|صقر الليل|Brannoch|Lady Vesper|TheUnsinkableOtter20|Quill
  Hexa|Zephyrine|Captain Turnip|铁头小狼|Nyx|Bramble|Ødegård|Volt|Señor Cactus|Wren
  Kaiju Kate|Tundra|Лисичка|Moss|Gizmo|Halberd|Pixel Baron|Sunny D|Ember|Fjord
  달빛사냥꾼|Marzipan|Rook|Cinder|OldManRiver|Basil|Thistle|Çelik|Drift|Koi
  Nomad9|Sable|Pepper|Tinker|Grizzle|Aurora B|さくら丸|Flint|Mako|Lumen
  Biscuit|Onyx|Voyager|Ziggy|Harrow|Nettle|Гром|Cobalt|Dune|Echo
  Fable|Garnet|Hollis|Indigo|Jinx|Knox|Larkin|Mistral|Nova|Opal
  Paprika|Quasar|Rusty|Sprocket|Talon|Umber|Vandal|Willow|Xeno|Yarrow
  Zinc|🐺Luna|نجم|小白兔|Acorn|Bolt|Clover|Doodle|1337|Nim42`
  .trim()
  .split(/\||\n\s*/);
