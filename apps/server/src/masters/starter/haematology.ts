import type { ParameterDefinition } from '@pathlab/domain';
import {
  adults,
  ageBands,
  anyone,
  bench,
  choices,
  critical,
  from,
  menAndWomen,
  months,
  normalOr,
  numeric,
  plausible,
  single,
  text,
  years,
  type StarterTest,
} from './build';

const edta = bench('Haematology', 'EDTA blood');
const citrate = bench('Haematology', 'Citrate plasma');

const haemoglobin = numeric(
  'HB',
  'Haemoglobin',
  'g/dL',
  [
    ...ageBands(
      [
        [months(1), 13.4, 21.5],
        [months(6), 9.5, 14],
        [years(6), 11, 14],
        [years(12), 11.5, 15.5],
        [years(18), 12, 16],
      ],
      critical(7, 23),
    ),
    ...menAndWomen([13, 17], [12, 15], critical(7, 20)),
  ],
  plausible(1, 26),
);

const share = (code: string, name: string, low: number, high: number): ParameterDefinition =>
  numeric(code, name, '%', adults(low, high), { ...plausible(0, 100), differential: true });

const absolute = (code: string, cells: string, low: number, high: number): ParameterDefinition =>
  numeric(code, `Absolute ${cells}`, '10³/µL', adults(low, high), plausible(0, 500));

const NORMAL_SMEAR = `RBC: Normocytic and normochromic.
WBC: Normal in number, distribution and morphology.
Platelets: Adequate on smear.
Parasites: None seen.`;

export const HAEMATOLOGY: StarterTest[] = [
  edta(
    ['CBC', 'Complete Blood Count (CBC)', 300],
    'Automated cell counter',
    haemoglobin,
    numeric(
      'RBC',
      'RBC count',
      'million/µL',
      menAndWomen([4.5, 5.5], [3.8, 4.8]),
      plausible(0.3, 10),
    ),
    numeric('PCV', 'Haematocrit (PCV)', '%', menAndWomen([40, 50], [36, 46]), plausible(4, 80)),
    numeric('MCV', 'MCV', 'fL', adults(83, 101), plausible(40, 160)),
    numeric('MCH', 'MCH', 'pg', adults(27, 32), plausible(10, 55)),
    numeric('MCHC', 'MCHC', 'g/dL', adults(31.5, 34.5), plausible(18, 45)),
    numeric('RDW', 'RDW-CV', '%', adults(11.6, 14), plausible(8, 45)),
    numeric(
      'WBC',
      'Total WBC count',
      '10³/µL',
      ageBands(
        [
          [months(1), 6, 26],
          [years(2), 6, 17],
          [years(12), 5, 14],
          [null, 4, 11],
        ],
        critical(1.5, 50),
      ),
      plausible(0, 600),
    ),
    share('NEUT', 'Neutrophils', 40, 80),
    share('LYMPH', 'Lymphocytes', 20, 40),
    share('MONO', 'Monocytes', 2, 10),
    share('EOS', 'Eosinophils', 1, 6),
    share('BASO', 'Basophils', 0, 2),
    absolute('ANC', 'neutrophils', 2, 7),
    absolute('ALC', 'lymphocytes', 1, 3),
    absolute('AMC', 'monocytes', 0.2, 1),
    absolute('AEC', 'eosinophils', 0.02, 0.5),
    absolute('ABC', 'basophils', 0, 0.1),
    numeric(
      'PLT',
      'Platelet count',
      '/µL',
      anyone(150_000, 410_000, critical(20_000, 1_000_000)),
      plausible(1000, 3_000_000),
    ),
    numeric('MPV', 'MPV', 'fL', adults(7.5, 12), plausible(3, 25)),
  ),
  edta(['HB', 'Haemoglobin', 100], 'Photometry', haemoglobin),
  single(
    edta,
    ['ESR', 'ESR', 100],
    'Westergren',
    'mm/hr',
    menAndWomen([0, 15], [0, 20]),
    plausible(0, 180),
  ),
  single(
    edta,
    ['RETIC', 'Reticulocyte Count', 250],
    'Supravital stain',
    '%',
    adults(0.5, 2.5),
    plausible(0, 60),
  ),
  edta(
    ['BLOODGROUP', 'Blood Group and Rh', 100],
    'Tube agglutination',
    text('ABO', 'ABO group', choices('unassessed', 'A', 'B', 'AB', 'O')),
    text('RH', 'Rh (D)', choices('unassessed', 'Positive|Pos|+ve|+', 'Negative|Neg|-ve|-')),
  ),
  edta(
    ['SMEAR', 'Peripheral Smear', 250],
    'Leishman stain, microscopy',
    text(
      'MORPHOLOGY',
      'Red cell morphology',
      normalOr(
        'Normocytic normochromic|NCNC',
        'Microcytic',
        'Macrocytic',
        'Hypochromic',
        'Anisocytosis',
        'Poikilocytosis',
        'Target cells',
        'Sickle cells',
      ),
      { multiple: true },
    ),
    text('FINDINGS', 'Findings', [], {
      long: true,
      templates: [
        { name: 'Normal smear', text: NORMAL_SMEAR },
        { name: 'Headings only', text: 'RBC: \nWBC: \nPlatelets: \nParasites: ' },
      ],
    }),
    text('IMPRESSION', 'Impression', [], { long: true, optional: true }),
  ),
  edta(
    ['MALARIA', 'Malaria Antigen', 400],
    'Immunochromatography',
    text('PF', 'P. falciparum', normalOr('Negative|Neg|-ve', 'Positive|Pos|+ve')),
    text('PV', 'P. vivax', normalOr('Negative|Neg|-ve', 'Positive|Pos|+ve')),
  ),
  edta(
    ['HBA1C', 'HbA1c', 450],
    'HPLC',
    numeric('HBA1C', 'HbA1c', '%', anyone(4, 5.6), plausible(2, 22)),
    numeric('EAG', 'Estimated average glucose', 'mg/dL', [], from('eag', 'HBA1C')),
  ),
  citrate(
    ['PT', 'Prothrombin Time with INR', 350],
    'Clot detection',
    numeric('PT', 'Prothrombin time', 's', adults(11, 14), plausible(5, 200)),
    numeric('INR', 'INR', '', anyone(0.8, 1.2, critical(null, 5)), plausible(0.4, 20)),
  ),
  single(
    citrate,
    ['APTT', 'APTT', 400],
    'Clot detection',
    's',
    adults(25, 35, critical(null, 100)),
    plausible(10, 300),
  ),
];
