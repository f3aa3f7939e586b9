export const GULLS = {
  'onychoprion-fuscatus': 'tern cap:black hindneck:black mantle:black forehead:white bill:black legs:black',
  'onychoprion-anaethetus': 'tern cap:black mantle:soot brow:white forehead:white bill:black legs:black',
  'sternula-albifrons': '@sterna-hirundo forehead:white bill:yellow legs:orange tail=0.7',
  'hydroprogne-caspia': '@sterna-hirundo depth=1.55 bill=1.2 tail=0.6 legs:black legs=1.6',
  'gelochelidon-nilotica':
    '@sterna-hirundo bill:black bill=stout bill=0.78 depth=1.25 tail=0.65 legs:black legs=1.7',
  'chlidonias-hybrida':
    'tern body:slate head:white cap:black stern:white mantle:ash bill:crimson bill=0.8 tail=0.6 legs:crimson legs=1.2',
  'chlidonias-leucopterus':
    'tern body:black stern:white wing:ash coverts:white scapulars:charcoal tail:white tail=0.55 bill:maroon bill=0.68 legs:red legs=1.2',
  'chlidonias-niger':
    'tern body:charcoal hood:black stern:white wing:slate tail:grey tail=0.6 bill:black bill=0.85 legs:maroon',
  'thalasseus-sandvicensis':
    '@sterna-hirundo mantle:silver bill:black billtip:yellow bill=1.25 tail=0.8 legs:black legs=1.2 quiff:black',
  'thalasseus-sandvicensis-acuflavidus': '@thalasseus-sandvicensis forehead:white bill=1.12 depth=1.15',
  'thalasseus-elegans': '@thalasseus-sandvicensis bill:orange bill=1.45 curve=0.1',
  'sterna-forsteri': 'tern mask:black mantle:silver tips:ash bill:black legs:orange legs=1.3',
  'sterna-paradisaea':
    '@sterna-hirundo body:silver cheek:white bill:crimson billtip:none bill=0.82 tail=1.35 legs=0.6',
  'sterna-hirundo':
    'tern cap:black mantle:ash tips:slate tail:white bill:red billtip:black legs:red panel:silver',
  'sterna-dougallii': '@sterna-hirundo front:blush mantle:silver tips:ash bill:black cere:red tail=1.55',
  'hydrocoloeus-minutus':
    'smallgull hood:black mantle:ash tips:silver tail:white bill:sepia bill=0.72 legs:red legs=0.65',
  'rhodostethia-rosea':
    'smallgull body:blush necklet:black mantle:silver tips:ash tail:white bill:black bill=0.55 legs:red legs=0.65',
  'rissa-tridactyla':
    'smallgull mantle:steel tips:black tail:white bill:yellow bill=0.85 depth=1.15 legs:black legs=0.62',
  'xema-sabini':
    'smallgull hood:black head:slate mantle:grey tips:black mirrors:white tail:white bill:black billtip:yellow bill=0.8 legs=0.75',
  'pagophila-eburnea':
    'smallgull tips:white bill:steel billtip:yellow bill=0.8 depth=1.2 legs:black legs=0.65',
  'chroicocephalus-genei':
    'smallgull front:blush mantle:silver tips:black tail:white bill:maroon bill=1.35 eye:ivory legs:red legs=1.15',
  'chroicocephalus-philadelphia':
    '@chroicocephalus-ridibundus head:charcoal bill:black bill=0.85 legs:coral legs=0.8',
  'chroicocephalus-ridibundus':
    'smallgull head:sepia mantle:ash tips:black tail:white eyering:white bill:crimson legs:crimson',
  'leucophaeus-atricilla':
    '@chroicocephalus-ridibundus head:black mantle:slate bill=1.25 curve=0.08 depth=1.2 legs:sepia legs=1.15',
  'leucophaeus-pipixcan':
    '@chroicocephalus-ridibundus body:blush head:black mantle:slate mirrors:white bill=0.85 legs=0.85',
  'ichthyaetus-ichthyaetus':
    '@larus-michahellis head:black eye:none eyering:white gonys:none billband:black billtip:red bill=1.2',
  'ichthyaetus-audouinii': 'gull mantle:silver tips:black tail:white bill:crimson billband:black legs:slate',
  'ichthyaetus-melanocephalus':
    'smallgull hood:black mantle:silver tips:white tail:white eyering:white bill:red billband:sepia depth=1.3 legs:red',
  'larus-delawarensis': '@larus-argentatus gonys:none billband:black bill=0.88 legs:yellow',
  'larus-canus':
    'smallgull mantle:steel tips:black mirrors:white tail:white bill:mustard bill=0.88 depth=1.1 legs:mustard tertials:white',
  'larus-cachinnans': '@larus-argentatus eye:none bill:yellow bill=1.22 depth=0.88 legs:flesh legs=1.22',
  'larus-smithsonianus': '@larus-argentatus mantle:silver neckstreaks:taupe',
  'larus-argentatus':
    'gull mantle:ash tips:black mirrors:white tail:white bill:yellow gonys:red eye:lemon legs:pink tertials:white',
  'larus-michahellis': '@larus-argentatus mantle:grey bill:gold eyering:red legs:yellow legs=1.1',
  'larus-marinus': '@larus-argentatus mantle:black depth=1.25 bill=1.1',
  'larus-hyperboreus': '@larus-argentatus mantle:silver tips:white depth=1.12 bill=1.08',
  'larus-fuscus': '@larus-argentatus mantle:charcoal depth=0.92 legs:yellow',
  'larus-glaucoides': '@larus-hyperboreus smallgull bill=0.85 depth=1.2 legs=0.8',
  'larus-glaucoides-thayeri': '@larus-glaucoides mantle:ash tips:charcoal eye:none legs:rose',
};
