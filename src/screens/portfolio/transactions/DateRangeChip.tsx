import { useState, type ReactElement } from 'react';

import { SelectChip } from '../../../components/forms/SelectChip';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { CustomRangeForm } from './CustomRangeForm';
import { describeRange, listPresetRanges, type DateRange } from './dateRanges';

const CUSTOM_LABEL = 'Custom range';

interface DateRangeChipProps {
  currentDate: string;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeChip({ currentDate, range, onChange }: DateRangeChipProps): ReactElement {
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);
  const presets = listPresetRanges(currentDate);
  const options = [...presets, { label: CUSTOM_LABEL }].map((option) => ({
    value: option.label,
    label: option.label,
    description: describeRange(option),
  }));

  function findPreset(label: string): DateRange | undefined {
    return presets.find((preset) => preset.label === label);
  }

  function selectOption(label: string): void {
    const preset = findPreset(label);
    if (preset) onChange(preset);
    else setIsCustomSheetOpen(true);
  }

  function applyCustomRange(customRange: DateRange): void {
    setIsCustomSheetOpen(false);
    onChange(customRange);
  }

  return (
    <>
      <SelectChip
        title="Date range"
        label={range.label}
        options={options}
        value={findPreset(range.label) ? range.label : CUSTOM_LABEL}
        isSelected={range.from !== undefined}
        onChange={selectOption}
      />
      <BottomSheet
        isOpen={isCustomSheetOpen}
        title={CUSTOM_LABEL}
        onClose={() => setIsCustomSheetOpen(false)}
      >
        <CustomRangeForm currentDate={currentDate} initialRange={range} onApply={applyCustomRange} />
      </BottomSheet>
    </>
  );
}
