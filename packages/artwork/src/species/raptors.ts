export const RAPTORS = {
  'pandion-haliaetus':
    'hawk mantle:sepia mask:sepia nape:sepia necklace:tan quiff:ivory tailbars:taupe tail=0.8 bill=1.2 eye:yellow legs:ash',
  'elanus-caeruleus':
    'falcon upper:silver visage:white lore:black wing:ash coverts:black scapulars:ash tail:white tail=0.7 cere:yellow eye:red legs:yellow',
  'gypaetus-barbatus':
    'eagle body:apricot head:cream lore:black mantle:charcoal dashes:silver beard:black tail=1.4 bill:taupe eye:lemon eyering:red legs:grey',
  'neophron-percnopterus':
    'vulture body:ivory visage:gold panel:black tips:black shag:cream bill:gold billtip:black depth=0.7 bill=1.2 legs:pink',
  'pernis-apivorus': 'hawk bars:brown upper:earth head:ash tailbars:sepia eye:yellow bill=0.9 legs:yellow',
  'aegypius-monachus':
    'vulture body:sepia head:stone goggle:black chin:black collar:umber cere:steel depth=1.15 legs:ash',
  'gyps-fulvus':
    'vulture body:tan hood:ivory band:white panel:sepia tips:black tail:sepia bill:sand legs:grey',
  'circaetus-gallicus':
    'eagle bars:fawn neck:earth mantle:earth coverts:taupe tailbars:sepia eye:yellow eye=1.35 bill=0.8 legs:ash',
  'clanga-clanga': 'eagle body:sepia dots:white bar:white cere:yellow bill=0.9 legs:yellow',
  'clanga-pomarina':
    'eagle body:umber hood:brown coverts:brown bar:ivory cere:yellow eye:ochre bill=0.85 legs:yellow',
  'hieraaetus-pennatus':
    'hawk body:ivory head:tan mantle:umber necklace:brown coverts:sand cere:yellow legs:ivory',
  'aquila-nipalensis': 'eagle body:brown bar:cream panel:sepia vent:cream cere:yellow jaw:yellow legs:yellow',
  'aquila-heliaca':
    'eagle body:sepia nape:buff crown:buff dashes:white tailbase:grey cere:yellow legs:yellow',
  'aquila-adalberti': '@aquila-heliaca shoulder:white nape:cream',
  'aquila-chrysaetos':
    'eagle body:umber nape:ochre crown:ochre wing:sepia coverts:brown tail=1.2 cere:yellow eye:tan legs:yellow',
  'aquila-fasciata':
    'eagle upper:umber streaks:umber tail:grey tailtip:sepia tail=1.2 cere:yellow eye:gold legs:yellow',
  'accipiter-nisus':
    'hawk body:ivory upper:slate cheek:apricot bars:rufous tailbars:charcoal tail=1.35 cere:yellow bill=0.75 depth=0.85 eye:gold legs:yellow legs=1.2',
  'astur-gentilis':
    'hawk upper:slate bars:slate cap:charcoal brow:white tailbars:charcoal tail=1.25 cere:yellow eye:orange legs:yellow',
  'circus-macrourus': 'kite upper:silver panel:silver tail:ash cere:yellow eye:yellow tips:charcoal',
  'circus-cyaneus': 'kite bust:ash mantle:ash rump:white panel:ash tips:black cere:yellow eye:yellow',
  'circus-pygargus':
    'kite bust:steel mantle:steel flankstreaks:rufous panel:ash tips:black bar:black cere:yellow eye:yellow',
  'circus-aeruginosus':
    'kite body:chestnut hood:buff necklace:umber mantle:umber panel:ash tips:black tail:ash cere:yellow eye:yellow',
  'milvus-milvus':
    'kite body:rufous hood:silver streaks:sepia panel:umber tips:black flash:white tail:cinnamon tail=fishtail tail=1.2 bill:yellow billtip:black eye:lemon',
  'milvus-migrans': 'kite body:umber head:taupe bar:fawn tips:black tail=notched cere:yellow',
  'haliaeetus-albicilla':
    'eagle body:umber neck:sand neckstreaks:brown scales:earth tail:white bill:yellow bill=1.2 depth=1.12 eye:lemon legs:yellow',
  'buteo-lagopus':
    'hawk body:ivory neckstreaks:umber belly:sepia mantle:earth dots:ivory thighs:cream tail:white tailtip:sepia cere:yellow legs:cream',
  'buteo-buteo':
    'hawk body:cream bars:brown bust:brown sash:cream mantle:umber chin:cream eyering:buff tail:earth tailbars:sepia tail=0.9 cere:yellow legs:yellow scales:brown',
  'buteo-rufinus':
    'hawk body:buff belly:chestnut necklace:rufous mantle:cinnamon scales:umber tail:apricot cere:yellow legs:yellow legs=1.2',
  'falco-naumanni':
    'falcon body:peach head:steel mantle:rufous panel:steel tips:black tail:steel tailtip:black cere:yellow eyering:yellow legs:yellow',
  'falco-tinnunculus':
    'falcon body:buff spots:umber head:steel throat:cream tear:slate mantle:rufous dots:black tips:sepia tail:steel tailtip:black tail=1.12 bill:slate cere:yellow eyering:yellow legs:yellow',
  'falco-vespertinus':
    'falcon body:slate vent:rufous thighs:rufous tips:ash tail:charcoal tail=0.85 cere:coral eyering:coral legs:coral',
  'falco-columbarius':
    'falcon body:peach streaks:umber upper:slate collar:apricot brow:cream tips:black tailtip:black tail=0.9 cere:yellow legs:yellow',
  'falco-eleonorae': '@falco-subbuteo body:cinnamon upper:sepia tail=1.1',
  'falco-subbuteo':
    'falcon body:ivory streaks:black vent:brick thighs:brick upper:charcoal cheek:white throat:white tear:black cap:black tail=0.78 cere:yellow eyering:yellow legs:yellow',
  'falco-peregrinus':
    'falcon bars:slate bib:white upper:slate cheek:white cap:black tear:black tailbars:charcoal tail=0.82 bill:slate depth=1.15 cere:yellow eyering:yellow legs:yellow',
  'falco-rusticolus':
    'falcon flankstreaks:slate ripples:charcoal tips:charcoal tailbars:grey bill:steel cere:yellow legs:yellow',
  'falco-cherrug':
    'falcon body:ivory streaks:umber mantle:brown beret:fawn malar:brown edges:buff bill:slate cere:yellow legs:yellow',
};
