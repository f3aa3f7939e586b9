export const WOODPECKERS = {
  'upupa-epops':
    'hoopoe body:apricot stern:white wing:black scapulars:fawn bar:white upperbar:white ladder:white tail:black tailbase:white fantips:black fan:apricot legs:grey',
  'coracias-garrulus':
    'jay body:turquoise back:cinnamon lore:charcoal wing:turquoise shoulder:cobalt panel:cinnamon tips:navy tail:teal tail=0.8 legs:ochre legs=0.7',
  'merops-apiaster':
    'beeeater body:turquoise upper:chestnut back:gold bib:black throat:yellow forehead:ivory mask:black wing:teal coverts:rufous tail:green bill:black eye:red',
  'merops-persicus':
    'beeeater body:grass throat:rufous chin:yellow brow:sky moustache:sky mask:black tail=1.2 bill:black eye:red',
  'alcedo-atthis':
    'kingfisher body:orange upper:teal crown:blue ear:orange moustache:blue patch:white chin:white back:turquoise rump:turquoise wing:teal dots:turquoise tail:cobalt bill:black legs:red',
  'megaceryle-alcyon':
    'kingfisher head:steel mantle:steel throat:white band:steel dots:white shag:steel quiff:steel tail=1.4',
  'jynx-torquilla':
    'warbler body:cream throat:buff upper:taupe bars:earth stripe:umber backstreaks:sepia wing:brown dots:buff tail:taupe tailbars:umber bill:taupe depth=1.3 tail=1.15 legs=0.7',
  'picus-canus':
    'woodpecker body:stone hood:ash mantle:moss rump:yellow forehead:red lore:black malar:black tips:soot bill:olive bill=0.85',
  'picus-viridis':
    'woodpecker body:mint mantle:grass rump:yellow crown:red nape:red goggle:black lore:black malar:black tips:soot bill:slate eye:white',
  'dryocopus-martius':
    'woodpecker body:black crown:red quiff:red bill:buff billtip:slate bill=1.25 eye:white',
  'dendrocoptes-medius':
    'woodpecker body:ivory mantle:black hindneck:black crown:red patch:black vent:rose belly:pink flankstreaks:soot oval:white ladder:white bill=0.75',
  'dendrocopos-major':
    'woodpecker body:ivory mantle:black hindneck:black crown:black occiput:red bridle:black vent:red oval:white ladder:white tail:black',
  'dryobates-minor':
    'woodpecker mantle:black hindneck:black crown:black beret:red moustache:black flankstreaks:soot bar:white upperbar:white ladder:white bill=0.6 tail=0.95',
};
