import type { importsEn } from './imports.en';

export const importsNl: typeof importsEn = {
  title: 'Importeren',
  hero: {
    title: 'Neem je vogels mee',
    text: 'Je levenslijst gaat verder waar je gebleven was. Dubbele waarnemingen slaan we over, en je kunt een import 7 dagen terugdraaien.',
  },
  sources: {
    recordingSiteA: {
      name: 'Waarneming.nl',
      hint: 'De CSV-export van de website, ook voor ObsIdentify.',
      steps: [
        'Log in op Waarneming.nl of Observation.org en open je eigen waarnemingen.',
        'Exporteer ze als CSV. Je soortenlijst kan ook.',
        'Kies dat bestand hieronder.',
      ],
      link: 'Open Waarneming.nl',
    },
    recordingSiteB: {
      name: 'eBird',
      hint: 'De ZIP van ‘Download my data’ op ebird.org.',
      steps: [
        'Log in op ebird.org en kies ‘Download my data’.',
        'eBird mailt je een link. Bewaar de ZIP op deze telefoon.',
        'Kies hem hieronder. Uitpakken hoeft niet.',
      ],
      link: 'Open ebird.org',
    },
    idApp: {
      name: 'Merlin',
      hint: 'De CSV van je levenslijst, die Merlin op ebird.org bijhoudt.',
      steps: [
        'Log in op ebird.org met je Merlin-account.',
        'Open je levenslijst en download hem als CSV.',
        'Kies dat bestand hieronder.',
      ],
      link: 'Open je levenslijst',
    },
  },
  history: {
    title: 'Eerdere imports',
    empty: 'Nog niets geïmporteerd. Kies hierboven een bron om te beginnen.',
    imported: '{{count, number}} geïmporteerd',
    undone: 'Teruggedraaid',
    undo: 'Draai terug',
    undoLabel: 'Draai terug: de import van {{name}}',
  },
  file: {
    title: 'Importeren uit {{source}}',
    steps: 'Zo kom je aan je bestand',
    choose: 'Kies een bestand',
    chooseAnother: 'Kies een ander bestand',
    limits: 'CSV of ZIP, tot {{rowLimit, number}} rijen. Een export uit Kievit kan ook.',
    reading: 'Je bestand wordt gelezen',
  },
  problems: {
    title: 'Dit bestand is niet te importeren',
    fileTooLarge:
      'Het is groter dan {{megabyteLimit}} MB. Exporteer een paar jaar per keer, of splits het in een spreadsheet.',
    tooManyRows:
      'Het heeft meer dan {{rowLimit, number}} rijen. Exporteer een paar jaar per keer, of splits het in een spreadsheet.',
    noRows: 'Er staan geen waarnemingen in. Exporteer het opnieuw.',
    notUtf8:
      'Het is niet als UTF-8-tekst opgeslagen, dus letters als ë zouden beschadigd raken. Kies de oorspronkelijke download, of sla het in je spreadsheet op als ‘CSV UTF-8’.',
    unknownFormat:
      'Het lijkt geen export van Waarneming.nl, eBird of Merlin: er zijn geen kolommen voor soort en datum. Kies de oorspronkelijke download.',
    corruptZip:
      'De ZIP is beschadigd, onvolledig of heeft een wachtwoord. Download hem opnieuw, of pak hem uit en kies de CSV.',
    noCsvInZip:
      'Het is een werkmap van een spreadsheet, of een ZIP zonder CSV-bestand. Kies de oorspronkelijke download, of sla het op als ‘CSV UTF-8’.',
    multipleCsvInZip: 'In de ZIP zitten meerdere CSV-bestanden. Pak hem uit en importeer ze een voor een.',
    missingColumn: 'De kolom ‘{{column}}’ ontbreekt. Kies de oorspronkelijke download.',
    unbalancedQuotes:
      'Een aanhalingsteken in rij {{rowNumber}} wordt niet gesloten. Verbeter dat, of exporteer het bestand opnieuw.',
    noReadableRows:
      'Geen enkele rij is te lezen. Rij {{rowNumber}}: {{cause}}. Verbeter het bestand, of kies de oorspronkelijke download.',
    mixedDateOrder:
      'In ‘{{dayFirstCell.value}}’ (rij {{dayFirstCell.rowNumber}}) staat de dag voorop, maar in ‘{{monthFirstCell.value}}’ (rij {{monthFirstCell.rowNumber}}) de maand. Schrijf alle datums op één manier, of kies de oorspronkelijke download.',
    unreadable: 'Het openen lukte niet. Bewaar het op deze telefoon en kies het opnieuw.',
  },
  dateOrder: {
    title: 'Welke datum is ‘{{value}}’?',
    text: 'Uit dit bestand blijkt niet of de dag of de maand voorop staat. Je antwoord voor rij {{rowNumber}} geldt voor alle datums.',
  },
  preview: {
    title: 'Controleer je import',
    otherSource: 'Dit is een bestand van {{source}}, dus zo is het ook gelezen.',
    offline: 'Je bent offline. Nakijken kan nu al, maar voor het importeren heb je verbinding nodig.',
    sightings: 'Te importeren',
    species: 'Soorten',
    firstRows: 'Eerste {{count}} rijen',
    allRows: 'Alle rijen',
    duplicates: 'Waarnemingen die je al hebt, slaan we over.',
    nothingToImport: 'In dit bestand staan geen waarnemingen om te importeren.',
    confirm: 'Import bevestigen',
  },
  visibility: {
    title: 'Wie mag ze zien?',
    private: 'Alleen ik',
    friends: 'Vrienden',
    privateHint: 'Voor jou telt alles mee, maar vrienden zien ze niet terug in je lijsten en lifers.',
    friendsHint:
      'Vrienden zien ze op je profiel en in je lijsten. Imports komen nooit op de radar of in de feed.',
    restricted_one: '1 waarneming is in het bestand afgeschermd of onder embargo, en blijft privé.',
    restricted_other:
      '{{count, number}} waarnemingen zijn in het bestand afgeschermd of onder embargo, en blijven privé.',
  },
  notices: {
    title: 'Goed om te weten',
    timeMissing_one: '1 waarneming heeft geen tijd en komt op 12:00.',
    timeMissing_other: '{{count, number}} waarnemingen hebben geen tijd en komen op 12:00.',
    countMissing_one: '1 waarneming heeft geen aantal en wordt 1 vogel.',
    countMissing_other: '{{count, number}} waarnemingen hebben geen aantal en worden 1 vogel.',
    countCapped_one: '1 heel grote groep wordt bewaard als 9.999 vogels.',
    countCapped_other: '{{count, number}} heel grote groepen worden bewaard als 9.999 vogels.',
    noCoordinates_one:
      '1 waarneming heeft geen coördinaten. Die komt alleen op de kaart als de plaatsnaam duidelijk is.',
    noCoordinates_other:
      '{{count, number}} waarnemingen hebben geen coördinaten. Ze komen alleen op de kaart als de plaatsnaam duidelijk is.',
    noteTruncated_one: '1 notitie wordt ingekort tot 1.000 tekens.',
    noteTruncated_other: '{{count, number}} notities worden ingekort tot 1.000 tekens.',
  },
  names: {
    title: 'Onbekende namen',
    previewHint:
      'Kievit kent de vogels van Nederland. Koppel een naam nu of later aan een soort, of laat hem staan.',
    reportHint:
      'Deze rijen blijven bij deze import. Koppel een naam aan een soort om ze in je logboek te zetten.',
    link: 'Koppel',
    linkLabel: 'Koppel {{name}} aan een soort',
    linkedLabel: '{{name}} is gekoppeld aan {{species}}',
    unlinkLabel: 'Ontkoppel {{name}}',
    showAll: 'Toon alle {{count, number}} namen',
    search: 'Zoek in deze namen',
    noResults: 'Geen naam gevonden. Probeer minder letters.',
    sheetTitle: 'Welke vogel is ‘{{name}}’?',
    confirmTitle: 'Toevoegen als {{species}}?',
    confirmText_one: 'De rij met de naam ‘{{name}}’ komt in je logboek.',
    confirmText_other: 'Alle {{count, number}} rijen met de naam ‘{{name}}’ komen in je logboek.',
    confirm: 'Toevoegen',
    linked: 'Gekoppeld aan {{species}}',
  },
  notImported: 'Niet geïmporteerd',
  rowCount_one: '1 rij',
  rowCount_other: '{{count, number}} rijen',
  rowNumber: 'Rij {{rowNumber}}',
  noName: 'Geen naam',
  reasons: {
    unknownSpecies: 'Onbekende naam',
    notBird: 'Geen vogel',
    spuh: 'Niet op soort gebracht',
    slash: 'Een van meerdere soorten',
    hybrid: 'Hybride',
    domestic: 'Tamme vogel',
    escape: 'Gemarkeerd als escape',
    uncertain: 'Gemarkeerd als onzeker',
    zeroCount: 'Aantal is nul',
    inFuture: 'Datum ligt in de toekomst',
    mergedIntoPreviousRow: 'Opgeteld bij een eerdere rij',
    malformedRow: 'Kolommen zijn verschoven',
    missingName: 'Geen soortnaam',
    invalidDate: 'Onleesbare datum',
    invalidTime: 'Onleesbare tijd',
    invalidCount: 'Onleesbaar aantal',
    invalidPosition: 'Onleesbare coördinaten',
    invalidBoolean: 'Onduidelijk of zeker of escape',
  },
  submit: {
    sending: 'Je waarnemingen worden verstuurd',
    waiting: 'Wachten op je beurt',
    busy: 'Veel mensen importeren nu tegelijk.',
    matching: 'Dubbele worden eruit gehaald',
    hint: 'Houd Kievit open tot dit klaar is.',
    failed: 'De import is niet afgerond',
    retryHint: 'Er wordt nooit iets dubbel geïmporteerd.',
    tooLarge: 'Dit is te veel om in één keer te versturen. Splits het bestand en importeer de delen.',
    returnToPreview: 'Terug naar het bestand',
    finished: 'Je import is klaar',
    viewReport: 'Bekijk verslag',
  },
  report: {
    title: 'Importverslag',
    heading_one: '1 waarneming erbij',
    heading_other: '{{count, number}} waarnemingen erbij',
    nothingNew: 'Niets nieuws in dit bestand',
    imported: 'Geïmporteerd',
    duplicates: 'Dubbel',
    newSpecies: 'Nieuw op je levenslijst',
    openLog: 'Naar mijn logboek',
    undoneTitle: 'Deze import is teruggedraaid',
    undoneText:
      'De waarnemingen staan niet meer in je logboek. Je kunt het bestand altijd opnieuw importeren.',
    importAgain: 'Importeer een bestand',
  },
  undo: {
    action: 'Import terugdraaien',
    deadline: 'Terugdraaien kan tot {{date}}, {{time}}.',
    expired:
      'Een import kun je 7 dagen terugdraaien. Je kunt de waarnemingen nog wel een voor een verwijderen.',
    title: 'Deze import terugdraaien?',
    text_one:
      'De waarneming verdwijnt uit je logboek, met een foto of wijziging die je later toevoegde. Je andere imports blijven compleet.',
    text_other:
      'De {{count, number}} waarnemingen verdwijnen uit je logboek, met foto’s en wijzigingen die je later toevoegde. Je andere imports blijven compleet.',
    keep: 'Laten staan',
    done: 'Import teruggedraaid',
  },
};
