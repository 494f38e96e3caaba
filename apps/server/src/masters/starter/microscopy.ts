import type { ParameterDefinition } from '@pathlab/domain';
import {
  anyone,
  bench,
  choices,
  normalOr,
  numeric,
  plausible,
  text,
  type StarterTest,
} from './build';

const urineRoutine = bench('Clinical pathology', 'Urine', { fillNormal: true });
const stoolRoutine = bench('Clinical pathology', 'Stool', { fillNormal: true });

const NIL = 'Nil|Negative|Neg|Absent|None|Not seen|-ve';
const GRADES = normalOr(NIL, 'Trace|Tr', '+|1+|+1', '++|2+|+2', '+++|3+|+3', '++++|4+|+4');
const PRESENCE = normalOr('Absent|Nil|Negative|Neg|None|-ve', 'Present|Positive|Pos|+ve');

const cells = (code: string, name: string, high: number): ParameterDefinition =>
  text(
    code,
    name,
    [
      ...choices('normal', NIL, 'Occasional|Occ'),
      ...choices('unassessed', '1-2', '2-4', '4-6', '8-10'),
      ...choices('high', 'Plenty|Numerous|Full field'),
    ],
    { unit: '/hpf', ranges: [anyone(0, high)] },
  );

const findings = (code: string, name: string, ...kinds: string[]): ParameterDefinition =>
  text(code, name, normalOr(NIL, ...kinds), { multiple: true });

const SUSCEPTIBILITY = [
  ...choices('unassessed', 'Sensitive|S|Susceptible', 'Intermediate|I'),
  ...choices('abnormal', 'Resistant|R'),
];

const ANTIBIOTICS = {
  AMK: 'Amikacin',
  AMC: 'Amoxicillin-clavulanate',
  CFM: 'Cefixime',
  CRO: 'Ceftriaxone',
  CIP: 'Ciprofloxacin',
  SXT: 'Co-trimoxazole',
  FOS: 'Fosfomycin',
  GEN: 'Gentamicin',
  MEM: 'Meropenem',
  NIT: 'Nitrofurantoin',
  NOR: 'Norfloxacin',
  TZP: 'Piperacillin-tazobactam',
};

export const MICROSCOPY: StarterTest[] = [
  urineRoutine(
    ['URINE', 'Urine Routine', 200],
    'Reagent strip and microscopy',
    text('COLOUR', 'Colour', [
      ...choices('normal', 'Pale yellow', 'Yellow', 'Straw'),
      ...choices('abnormal', 'Dark yellow', 'Amber', 'Red', 'Brown'),
    ]),
    text('APPEARANCE', 'Appearance', normalOr('Clear', 'Slightly turbid|Hazy', 'Turbid|Cloudy')),
    numeric('PH', 'pH', '', anyone(4.6, 8), plausible(4, 10)),
    numeric(
      'SG',
      'Specific gravity',
      '',
      anyone(1.005, 1.03, { text: '1.005–1.030' }),
      plausible(1, 1.06),
    ),
    text('PROTEIN', 'Protein', GRADES),
    text('SUGAR', 'Glucose', GRADES),
    text('KETONES', 'Ketones', GRADES),
    text('BLOOD', 'Blood', GRADES),
    text('BILE', 'Bile pigments', PRESENCE),
    text('UROBILINOGEN', 'Urobilinogen', normalOr('Normal', 'Increased')),
    text('NITRITE', 'Nitrite', PRESENCE),
    cells('PUS', 'Pus cells', 5),
    cells('URBC', 'Red blood cells', 2),
    cells('EPITHELIAL', 'Epithelial cells', 5),
    findings('CASTS', 'Casts', 'Hyaline', 'Granular', 'WBC casts', 'RBC casts'),
    findings(
      'CRYSTALS',
      'Crystals',
      'Calcium oxalate',
      'Uric acid',
      'Triple phosphate',
      'Amorphous',
    ),
    text('BACTERIA', 'Bacteria', PRESENCE),
  ),
  stoolRoutine(
    ['STOOL', 'Stool Routine', 200],
    'Saline and iodine mounts',
    text('COLOUR', 'Colour', [
      ...choices('normal', 'Brown', 'Yellowish brown'),
      ...choices('abnormal', 'Green', 'Black', 'Clay', 'Red'),
    ]),
    text('CONSISTENCY', 'Consistency', [
      ...choices('normal', 'Formed', 'Semi-formed|Semi-solid'),
      ...choices('abnormal', 'Loose', 'Watery', 'Hard'),
    ]),
    text('MUCUS', 'Mucus', PRESENCE),
    text('BLOOD', 'Visible blood', PRESENCE),
    cells('PUS', 'Pus cells', 2),
    findings('OVA', 'Ova', 'Ascaris', 'Hookworm', 'Trichuris', 'H. nana'),
    findings('CYSTS', 'Cysts', 'E. histolytica', 'Giardia'),
  ),
  bench('Clinical pathology', 'Urine')(
    ['UPT', 'Urine Pregnancy Test', 150],
    'Immunochromatography',
    text('UPT', 'Urine hCG', choices('unassessed', 'Negative|Neg|-ve', 'Positive|Pos|+ve')),
  ),
  bench('Microbiology', 'Midstream urine')(
    ['URINECS', 'Urine Culture and Sensitivity', 700],
    'Aerobic culture; disc diffusion',
    text('GROWTH', 'Growth', [
      ...normalOr('No growth|Sterile', 'Significant growth'),
      ...choices('unassessed', 'Insignificant growth', 'Mixed growth'),
    ]),
    text(
      'ORGANISM',
      'Organism',
      choices(
        'abnormal',
        'Escherichia coli|E. coli|E coli',
        'Klebsiella pneumoniae',
        'Proteus mirabilis',
        'Pseudomonas aeruginosa',
        'Enterococcus faecalis',
        'Staphylococcus aureus',
      ),
      { multiple: true, optional: true },
    ),
    text(
      'COUNT',
      'Colony count',
      choices('unassessed', '<10,000', '10,000-1,00,000', '>1,00,000'),
      { unit: 'CFU/mL', optional: true },
    ),
    ...Object.entries(ANTIBIOTICS).map(([code, name]) =>
      text(code, name, SUSCEPTIBILITY, { optional: true }),
    ),
  ),
  bench('Histopathology', 'Tissue in formalin')(
    ['BIOPSY', 'Histopathology, Small Biopsy', 1200],
    'H&E stain, microscopy',
    text('SITE', 'Site', []),
    text('GROSS', 'Gross examination', [], {
      long: true,
      templates: [
        { name: 'Small biopsy', text: 'Received in formalin: \nSize: \nAll tissue processed.' },
      ],
    }),
    text('MICROSCOPY', 'Microscopy', [], { long: true }),
    text('IMPRESSION', 'Impression', [], { long: true }),
  ),
];
