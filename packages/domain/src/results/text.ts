import { matchKey, tidyLine } from '../typedText';
import type { ParameterDefinition, Preset } from './definitions';
import { isAbnormal, type Flag } from './flags';
import { parseNumber, splitComparator } from './numbers';
import { flagNumber, flagSpan, type AppliedRange } from './ranges';

type Choices = Pick<ParameterDefinition, 'presets' | 'multiple'>;
type TextParameter = Choices & Pick<ParameterDefinition, 'titre' | 'unit'> & AppliedRange;

function findPreset({ presets }: Choices, typed: string): Preset | undefined {
  const key = matchKey(typed);
  return presets.find(({ value, aliases }) =>
    [value, ...aliases].some((it) => matchKey(it) === key),
  );
}

const partsOf = ({ multiple }: Choices, typed: string): string[] =>
  (multiple ? typed.split(/[,;]/) : [typed]).map((part) => part.trim()).filter(Boolean);

/** The values of the presets that the text holds. */
export const chosenPresets = (parameter: Choices, typed: string): string[] =>
  partsOf(parameter, typed).flatMap((part) => findPreset(parameter, part)?.value ?? []);

/** The text after a tap on a preset. Among several choices, a normal one and a finding displace each other. */
export function togglePreset(parameter: Choices, typed: string, preset: Preset): string {
  const parts = partsOf(parameter, typed);
  const others = parts.filter((part) => findPreset(parameter, part)?.value !== preset.value);
  if (others.length < parts.length) return others.join(', ');
  if (!parameter.multiple) return preset.value;
  const agreeing = others.filter((part) => {
    const flag = findPreset(parameter, part)?.flag;
    return flag === undefined || (flag === 'normal') === (preset.flag === 'normal');
  });
  return [...agreeing, preset.value].join(', ');
}

/** In lower case, less the parameter's unit: "/hpf" is also typed "/ HPF", "per hpf" and "hpf". */
function withoutUnit({ unit }: TextParameter, typed: string): string {
  const text = tidyLine(typed).toLowerCase();
  const ending = unit.toLowerCase().replace(/^\//, '');
  if (ending === '' || !text.endsWith(ending)) return text;
  return text.slice(0, -ending.length).replace(/(?:\/|per) ?$/, '');
}

/** Judges a number, a span or a titre. */
function flagMeasure(parameter: TextParameter, measure: string): Flag {
  const [comparator, rest] = splitComparator(measure);
  const text = parameter.titre ? rest.replace(/^1\s*(?:[:/]|in)/, '') : rest;
  const number = parseNumber(comparator + text);
  if (number.ok) return flagNumber(number.value, parameter);

  const ends = text.split(/[-–—]|to/).map(parseNumber);
  const plain = ends.flatMap((end) =>
    end.ok && !end.value.comparator ? Number(end.value.digits) : [],
  );
  return comparator === '' && ends.length === 2 && plain.length === 2
    ? flagSpan(Math.min(...plain), Math.max(...plain), parameter)
    : 'unassessed';
}

function flagPart(parameter: TextParameter, part: string): Flag {
  // Phone keyboards add a full stop after two spaces.
  const bare = withoutUnit(parameter, part.replace(/\.$/, ''));
  const preset = findPreset(parameter, part) ?? findPreset(parameter, bare);
  if (preset && preset.flag !== 'unassessed') return preset.flag;
  return flagMeasure(parameter, preset ? withoutUnit(parameter, preset.value) : bare);
}

function combine(flags: Flag[]): Flag {
  const [first = 'unassessed'] = flags;
  if (flags.every((flag) => flag === first)) return first;
  if (flags.includes('critical')) return 'critical';
  return flags.some(isAbnormal) ? 'abnormal' : 'unassessed';
}

/** Presets take their own spelling. Anything else is kept exactly as typed. */
export function readText(parameter: TextParameter, typed: string): { value: string; flag: Flag } {
  const parts = partsOf(parameter, typed);
  const chosen = chosenPresets(parameter, typed);
  const allPresets = chosen.length > 0 && chosen.length === parts.length;
  return {
    value: allPresets ? [...new Set(chosen)].join(', ') : typed,
    flag: combine(parts.map((part) => flagPart(parameter, part))),
  };
}
