/** @file The tags' cards, under one heading per verdict. */

import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TagPattern } from '../../../domain/patterns/patterns';
import { SectionTitle } from '../../components/Headline';
import { PatternCard } from './PatternCard';

const SECTION_NAMES = ['clear', 'unclear', 'collecting'] as const;

function getSectionName({ status }: TagPattern): (typeof SECTION_NAMES)[number] {
  return status === 'clear' || status === 'unclear' ? status : 'collecting';
}

type Props = { patterns: readonly TagPattern[] };

export function PatternSections({ patterns }: Props): ReactElement[] {
  const { t } = useTranslation();
  const allEffects = patterns.flatMap(({ effects }) => effects);
  const firstPlottedPattern = patterns.find(({ effects }) => effects.length > 0);
  const sections = SECTION_NAMES.map((name) => ({
    name,
    sectionPatterns: patterns.filter((pattern) => getSectionName(pattern) === name),
  })).filter(({ sectionPatterns }) => sectionPatterns.length > 0);

  return sections.map(({ name, sectionPatterns }) => (
    <Fragment key={name}>
      <SectionTitle title={t(`patterns.sections.${name}`)} />
      {sectionPatterns.map((pattern) => (
        <PatternCard
          key={pattern.tag.id}
          pattern={pattern}
          allEffects={allEffects}
          hasLegend={pattern === firstPlottedPattern}
        />
      ))}
    </Fragment>
  ));
}
