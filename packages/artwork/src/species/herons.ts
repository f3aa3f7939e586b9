export const HERONS = {
  'phoeniconaias-minor':
    'flamingo body:pink coverts:rose tips:black bill:maroon billtip:black legs:red eye:orange legs=0.85',
  'phoenicopterus-chilensis':
    'flamingo body:blush bust:pink panel:coral tips:black bill:ivory billband:black billtip:black legs:steel eye:lemon',
  'phoenicopterus-roseus':
    'flamingo body:blush coverts:pink panel:coral tips:black bill:rose billtip:black legs:rose eye:lemon',
  'phoenicopterus-ruber': 'flamingo body:coral tips:black bill:blush billtip:black legs:rose eye:lemon',
  'ciconia-nigra': 'stork bust:black gloss:pine mantle:black coverts:plum bill:red eyering:red legs:red',
  'ciconia-ciconia': 'stork coverts:black shoulder:white panel:black tips:black bill:red legs:red',
  'plegadis-falcinellus': 'ibis body:maroon wing:pine scapulars:maroon panel:plum bill:taupe legs:earth',
  'geronticus-eremita':
    'ibis body:black head:brick wing:pine coverts:plum shag:black bill:brick legs:brick legs=0.7',
  'platalea-leucorodia':
    'spoonbill band:cream chin:gold tips:white shag:cream bill:black billtip:gold legs:black',
  'threskiornis-aethiopicus': 'ibis hood:black panel:black tips:black bill:black depth=1.2 legs:black',
  'pelecanus-onocrotalus': 'pelican band:cream goggle:pink tips:black bill:steel jaw:yellow',
  'pelecanus-crispus': 'pelican body:silver quiff:silver tips:slate bill:grey jaw:orange eye:white',
  'botaurus-stellaris':
    'bittern body:buff upper:ochre crown:sepia moustache:sepia neckstreaks:brown streaks:umber wing:tan scales:sepia bill:mustard legs:moss eye:yellow',
  'botaurus-minutus':
    'bittern body:buff crown:black mantle:black necklace:tan coverts:cream panel:black bill:gold legs:moss eye:yellow legs=0.8',
  'egretta-garzetta': 'heron tips:white plume:white lore:ash bill:black depth=0.8 legs:black eye:yellow',
  'nycticorax-nycticorax':
    'bittern body:silver foreneck:white crown:black mantle:black wing:ash scapulars:black plume:white bill:black bill=0.85 legs:gold eye:red eye=1.3',
  'butorides-virescens':
    'bittern body:grey bust:chestnut gular:white cap:pine mantle:pine edges:buff legs:gold eye:yellow',
  'ardeola-ralloides':
    'bittern bust:buff mantle:tan neckstreaks:brown wing:white scapulars:ochre plume:buff bill:sky billtip:black legs:apricot eye:yellow',
  'ardea-alba': 'heron tips:white lore:mint bill:gold bill=1.08 legs:charcoal legs=1.12 eye:yellow',
  'ardea-ibis':
    'bittern crown:apricot gorget:peach scapulars:peach tips:white bill:gold bill=0.75 legs:sand legs=1.3 eye:yellow',
  'ardea-purpurea':
    'heron body:maroon neck:cinnamon throat:white hindneck:slate crown:black necklace:black wing:slate dashes:cinnamon plume:black bill:gold bill=1.1 depth=0.85 legs:tan eye:yellow',
  'ardea-cinerea':
    'heron body:silver foreneck:white head:white swoosh:black necklace:charcoal mantle:steel wing:steel hem:black tips:charcoal plume:black bill:gold legs:tan eye:yellow',
};
