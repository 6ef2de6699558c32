import type { QuestionSource } from '@sqo/domain/questions';
import { useState, type ReactElement } from 'react';
import type { Filters } from '../../../data/search';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';
import { MenuSheet, type MenuItem } from '../../../ui/MenuSheet';
import { useCourseItems } from '../../courses/CourseChooser';
import { STATUS_BADGES } from '../StatusBadge';

const SOURCES: Record<QuestionSource, { label: string }> = {
  phone: { label: 'Phone' },
  calculator: { label: 'Calculator' },
};

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const change = (changes: Filters): void => onChange({ ...filters, ...changes });
  const courses = useCourseItems({
    value: filters.courseId,
    onChange: (courseId) => change({ courseId }),
  });

  function itemsOf(
    name: 'status' | 'source',
    options: Record<string, { label: string }>,
  ): MenuItem[] {
    return Object.entries(options).map(([value, { label }]) => ({
      label,
      selected: filters[name] === value,
      onPress: () => change({ [name]: value }),
    }));
  }

  return (
    <ChipRow label="Filters">
      <FilterMenu name="Course" items={courses} onClear={() => change({ courseId: undefined })} />
      <FilterMenu
        name="Status"
        items={itemsOf('status', STATUS_BADGES)}
        onClear={() => change({ status: undefined })}
      />
      <Chip
        kind="checkbox"
        label="Has explanation"
        selected={filters.hasExplanation}
        onPress={() => change({ hasExplanation: filters.hasExplanation ? undefined : true })}
      />
      <FilterMenu
        name="Source"
        items={itemsOf('source', SOURCES)}
        onClear={() => change({ source: undefined })}
      />
    </ChipRow>
  );
}

interface FilterMenuProps {
  name: string;
  items: MenuItem[];
  onClear: () => void;
}

function FilterMenu({ name, items, onClear }: FilterMenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = items.find((item) => item.selected);
  const any = { label: `Any ${name.toLowerCase()}`, selected: !chosen, onPress: onClear };
  return (
    <>
      <Chip
        kind="menu"
        label={chosen?.label ?? name}
        spoken={chosen && `${name}: ${chosen.label}`}
        leading={chosen?.leading}
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet title={name} items={[any, ...items]} onClose={() => setOpen(false)} />}
    </>
  );
}
