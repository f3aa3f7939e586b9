export const CROWS = {
  'oriolus-oriolus':
    'oriole body:yellow lore:black wing:black pocket:yellow tailtip:yellow bill:brick eye:crimson legs:slate',
  'lanius-excubitor':
    'shrike upper:ash cheek:white mask:black wing:black pocket:white tailedge:white bill:black',
  'lanius-excubitor-pallidirostris': '@lanius-excubitor upper:silver flank:blush flash:white bill:taupe',
  'lanius-borealis': '@lanius-excubitor upper:grey bars:stone bill=1.15',
  'lanius-nubicus':
    'shrike upper:black cheek:white forehead:white brow:white flank:apricot oval:white pocket:white tailedge:white',
  'lanius-minor': '@lanius-excubitor body:blush forehead:black tail=0.85 depth=1.15',
  'lanius-senator':
    'shrike body:ivory mantle:black crown:rufous nape:rufous forehead:black mask:black rump:white oval:white pocket:white tail=0.85',
  'lanius-isabellinus':
    'shrike body:cream upper:sand mask:umber wing:earth tail:cinnamon tail=0.88 bill:taupe',
  'lanius-collurio':
    'shrike body:blush upper:ash back:rufous cheek:white throat:white mask:black tail:black tailedge:white tail=0.85 bill:black',
  'lanius-phoenicuroides':
    'shrike upper:taupe crown:cinnamon cheek:white brow:white mask:black wing:umber pocket:white tail:rufous tail=0.88',
  'lanius-schach':
    'shrike upper:ash flank:apricot rump:apricot vent:apricot cheek:white forehead:black mask:black wing:black tail=1.25',
  'lanius-cristatus':
    'shrike body:buff upper:brown cheek:white throat:white brow:white mask:black tail:brown',
  'garrulus-glandarius':
    'jay body:flesh throat:ivory forehead:ivory ridge:earth malar:black moustache:black stern:white wing:black coverts:blue shoulder:flesh bar:sky speculum:white tail:black eye:sky legs:flesh',
  'pica-pica':
    'magpie body:black side:white thighs:black wing:navy panel:cobalt oval:white tail:pine bill:black legs:black',
  'nucifraga-caryocatactes':
    'jay body:umber speckles:white crown:sepia vent:white wing:black tailtip:white tail=0.75 bill=fine bill=1.7',
  'coloeus-dauuricus': '@coloeus-monedula side:white chest:white shawl:white bib:black eye:none',
  'coloeus-monedula':
    'crow body:charcoal shawl:grey beret:black face:black wing:black bill:black bill=0.62 depth=0.8 eye:white legs:black',
  'corvus-frugilegus':
    'crow body:black blaze:stone coverts:plum bill:grey cere:stone bill=cone bill=1.15 legs:black thighs:black',
  'corvus-albus': 'crow body:black chest:white belly:white bib:black thighs:black bill:black legs:black',
  'corvus-corax': 'crow body:black bill:black bill=1.25 depth=1.28 tail=graduated tail=1.3 legs:black',
  'corvus-corone': 'crow body:black coverts:charcoal bill:black legs:black',
  'corvus-cornix':
    'crow body:ash head:black bib:black gorget:black thighs:black wing:black bill:black legs:black',
  'corvus-splendens':
    'crow body:black bust:slate cap:black face:black throat:black bill:black bill=1.1 depth=1.1 legs:black legs=1.15',
  'bombycilla-garrulus':
    'flycatcher body:fawn visage:cinnamon rump:ash vent:chestnut stripe:black lore:black chin:black wing:taupe panel:charcoal tips:black bar:white pocket:red edges:yellow tail:charcoal tailtip:yellow tail=0.78 sweep:fawn depth=1.3 eye=0.8',
  'sturnus-vulgaris':
    'starling body:black bust:plum flank:pine back:black speckles:cream wing:black edges:tan bill:yellow legs:brick dots:cream coverts:pine',
  'pastor-roseus':
    'starling body:pink neck:black vent:black wing:black mane:black bill:apricot bill=0.85 legs:flesh',
  'agropsar-sturninus':
    'starling body:silver back:plum occiput:plum wing:pine upperbar:white bar:buff bill=0.7',
};
