export const SEABIRDS = {
  'stercorarius-parasiticus':
    'skua upper:umber collar:cream cheek:cream cap:sepia band:taupe stern:umber flash:ivory',
  'stercorarius-longicaudus':
    'skua side:ash stern:grey mantle:taupe hood:cream cap:black panel:sepia tail:sepia tail=1.55 bill=0.8',
  'stercorarius-pomarinus':
    'skua mantle:sepia hood:lemon cap:black band:umber stern:sepia flash:white tail=spooned tail=1.15 bill:flesh billtip:black',
  'stercorarius-skua': 'skua body:umber cap:sepia neckstreaks:ochre flash:white tail=rounded depth=1.2',
  'fratercula-arctica':
    'puffin mantle:black collar:black crown:black nape:black ear:silver bill:red cere:slate billband:orange legs:orange eyering:red',
  'cepphus-grylle': 'auk body:black oval:white coverts:white bill:black bill=0.8 legs:red',
  'alca-torda':
    'auk hood:black mantle:black bar:white bill:black bill=stout depth=1.7 billband:white bill=0.9 tail=1.5 legs:black hindneck:black',
  'alle-alle':
    'puffin hood:black mantle:black braces:white bill:black bill=0.4 depth=0.42 legs:charcoal hindneck:black',
  'uria-lomvia':
    'auk hood:black mantle:black bar:white bill:black jaw:ash bill=stout bill=0.85 legs:charcoal hindneck:black',
  'uria-aalge':
    'auk hood:sepia mantle:sepia flankstreaks:umber bar:white bill:black legs:charcoal hindneck:sepia',
  'oceanites-oceanicus': 'petrel body:sepia stern:white bar:taupe tail:black bill:black',
  'pelagodroma-marina':
    'petrel mantle:taupe crown:slate mask:slate rump:ash panel:sepia tail:black bill:black',
  'hydrobates-pelagicus': 'petrel body:black stern:white wing:charcoal tail=rounded bill:black',
  'hydrobates-leucorhous': 'petrel body:soot rump:white bar:stone tail=forked tail=1.3 bill:black',
  'fulmarus-glacialis':
    'shearwater mantle:ash lore:grey wing:grey tips:slate flash:silver tail:ash bill:mustard cere:slate bill=gull bill=0.8 depth=1.3',
  'calonectris-borealis': 'shearwater upper:taupe wing:earth tips:sepia bill:yellow billband:soot',
  'ardenna-grisea': 'shearwater body:sepia bar:ash',
  'ardenna-gravis': 'shearwater mantle:earth cap:sepia stern:white blotch:earth tips:sepia tail:sepia',
  'puffinus-puffinus': 'shearwater upper:black',
  'puffinus-mauretanicus': 'shearwater body:stone upper:umber vent:earth',
  'morus-bassanus': 'gannet hood:buff lore:black tips:black panel:white tail:white bill:ash eye:sky',
  'sula-leucogaster': 'gannet bust:sepia mantle:sepia bill:lemon eye:ivory',
  'microcarbo-pygmaeus': 'cormorant body:black hood:umber speckles:stone bill=0.5 tail=1.35 legs:black',
  'gulosus-aristotelis':
    'cormorant body:black scales:black dimple:yellow peak:black depth=0.78 eye:grass legs:black wing:pine',
  'phalacrocorax-carbo':
    'cormorant body:black cheek:white chin:gold wing:sepia scales:black tips:black tail:black bill:stone cere:gold eye:teal legs:black hip:white',
};
