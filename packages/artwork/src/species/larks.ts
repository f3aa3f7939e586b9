export const LARKS = {
  'lullula-arborea':
    '@alauda-arvensis ear:cinnamon brow:white pocket:black quiff:none tailedge:none tailtip:white tail=0.68 depth=0.8',
  'alauda-arvensis':
    'lark body:ivory bust:buff upper:tan brow:cream necklace:umber backstreaks:sepia scales:umber quiff:brown tailedge:white bill:taupe legs:flesh',
  'galerida-cristata':
    'lark body:cream upper:fawn brow:cream necklace:umber malar:umber dashes:umber peak:earth bill:taupe bill=1.35 curve=0.1 tail=0.85 legs:flesh',
  'eremophila-alpestris':
    'lark upper:fawn visage:yellow throat:yellow lore:black tear:black frontlet:black gorget:black dashes:umber horns:black bill=0.8 legs:black',
  'calandrella-brachydactyla':
    'lark body:ivory upper:sand crown:cinnamon brow:ivory dashes:umber upperbar:sepia bill:buff bill=0.8 depth=1.15 legs:flesh',
  'melanocorypha-bimaculata':
    '@melanocorypha-calandra ear:cinnamon lore:black panel:umber tailtip:white tail=0.7',
  'melanocorypha-calandra':
    'lark upper:fawn brow:white gorget:black scales:umber panel:sepia bill:ochre bill=1.15 depth=1.6 tail=0.85 legs:flesh',
  'motacilla-cinerea':
    'wagtail body:yellow flank:ivory upper:steel throat:black brow:white moustache:white rump:mustard wing:charcoal edges:white tail:black tailedge:white tail=1.15 legs:flesh',
  'motacilla-flava':
    'wagtail body:yellow upper:steel mantle:moss ear:slate brow:white wing:soot bar:lemon edges:lemon tail:black tailedge:white tail=0.85 legs:black',
  'motacilla-flava-flavissima': '@motacilla-flava upper:mustard ear:moss brow:yellow',
  'motacilla-flava-cinereocapilla': '@motacilla-flava brow:none throat:white',
  'motacilla-flava-feldegg': '@motacilla-flava upper:black ear:black brow:none',
  'motacilla-flava-thunbergi': '@motacilla-flava upper:slate ear:charcoal brow:none',
  'motacilla-citreola':
    'wagtail body:yellow mantle:grey necklet:black vent:white wing:charcoal bar:white upperbar:white edges:white tail:black tailedge:white tail=0.9',
  'motacilla-tschutschensis': '@motacilla-flava body:ivory upper:grey mantle:grey bar:white edges:white',
  'motacilla-alba':
    'wagtail mantle:grey flank:silver beret:black nape:black bib:black gorget:black wing:charcoal bar:white upperbar:white edges:white tail:black tailedge:white bill:black legs:black',
  'motacilla-alba-yarrellii': '@motacilla-alba mantle:black flank:slate wing:black',
  'anthus-godlewskii': '@anthus-richardi body:buff bill=0.9 tail=1 legs=1.1',
  'anthus-campestris':
    'pipit body:cream upper:sand brow:ivory stripe:umber upperbar:sepia panel:earth edges:cream tailedge:white bill=1.15 tail=1.12 legs:apricot legs=1.15',
  'anthus-richardi':
    '@anthus-trivialis upper:tan flank:buff flankstreaks:none bill=1.2 depth=1.25 tail=1.2 legs=1.4',
  'anthus-gustavi':
    '@anthus-pratensis upper:brown streaks:black braces:white bar:white upperbar:white tail=0.85',
  'anthus-trivialis':
    'pipit bust:buff upper:earth brow:cream malar:sepia necklace:sepia flankstreaks:taupe dashes:sepia upperbar:ivory bar:cream edges:buff tailedge:white jaw:pink depth=1.15 legs:pink',
  'anthus-hodgsoni': '@anthus-trivialis upper:olive brow:white spot:white streaks:black dashes:none',
  'anthus-cervinus': '@anthus-pratensis upper:brown apron:flesh throat:brick braces:cream',
  'anthus-japonicus': '@anthus-pratensis upper:earth streaks:black backstreaks:none dashes:none bar:white',
  'anthus-rubescens':
    'pipit body:buff upper:taupe brow:buff necklace:umber bar:buff eyering:ivory tailedge:white',
  'anthus-pratensis':
    'pipit body:ivory upper:khaki malar:sepia streaks:sepia backstreaks:sepia dashes:sepia bar:cream upperbar:cream edges:cream eyering:cream tailedge:white jaw:ochre legs:apricot',
  'anthus-petrosus':
    'pipit body:stone upper:earth streaks:umber eyering:ivory bar:taupe tailedge:ash bill=1.2 legs:sepia',
  'anthus-spinoletta':
    'pipit breast:blush upper:grey mantle:earth brow:white bar:ivory upperbar:ivory tailedge:white bill=1.1 legs:black',
};
