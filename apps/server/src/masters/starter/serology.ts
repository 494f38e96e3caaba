import type { ParameterDefinition } from '@pathlab/domain';
import { anyone, bench, choices, normalOr, text, type StarterTest } from './build';

const serum = bench('Serology', 'Serum');

const REACTIVITY = normalOr(
  'Non Reactive|Non-Reactive|NR|Negative|Neg|-ve',
  'Reactive|Positive|Pos|+ve',
  'Equivocal|Indeterminate|Borderline',
);
const DETECTION = normalOr(
  'Negative|Neg|-ve|Non Reactive|Non-Reactive',
  'Positive|Pos|+ve|Reactive',
  'Equivocal',
);

const screening = (code: string, name: string, rupees: number): StarterTest =>
  serum([code, name, rupees], 'Immunochromatography', text(code, name, REACTIVITY));

const agglutinin = (code: string, name: string): ParameterDefinition =>
  text(
    code,
    name,
    [
      ...choices('normal', 'No agglutination|Negative|Nil'),
      // Unassessed, so that the range judges them and the lab changes its cut-off in one place.
      ...choices(
        'unassessed',
        ...[20, 40, 80, 160, 320].map((dilution) => `1:${dilution}|1/${dilution}`),
      ),
    ],
    { titre: true, ranges: [anyone(null, 80)] },
  );

export const SEROLOGY: StarterTest[] = [
  screening('HBSAG', 'HBsAg', 400),
  screening('HCV', 'Anti-HCV', 600),
  screening('HIV', 'HIV 1 and 2 Antibodies', 450),
  serum(
    ['VDRL', 'VDRL (RPR)', 200],
    'Flocculation',
    text('VDRL', 'VDRL (RPR)', REACTIVITY),
    text('TITRE', 'Titre', [], { titre: true, optional: true }),
  ),
  serum(
    ['WIDAL', 'Widal', 250],
    'Tube agglutination',
    agglutinin('TO', 'S. Typhi O'),
    agglutinin('TH', 'S. Typhi H'),
    agglutinin('AH', 'S. Paratyphi AH'),
    agglutinin('BH', 'S. Paratyphi BH'),
  ),
  serum(
    ['DENGUE', 'Dengue NS1, IgM and IgG', 900],
    'Immunochromatography',
    text('NS1', 'NS1 antigen', DETECTION),
    text('IGM', 'IgM antibody', DETECTION),
    text('IGG', 'IgG antibody', DETECTION),
  ),
];
