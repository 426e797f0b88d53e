import { useState } from 'react';
import type { StepperProps } from '@/components/ui/Stepper';
import { parseWholeNumber } from '@/lib/format/parseWholeNumber';

type NumberFieldOptions = {
  initialValue: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

type NumberField = {
  isValid: boolean;
  stepperProps: Pick<StepperProps, 'text' | 'onChangeText' | 'min' | 'max'>;
};

/** Holds a stepper's text as typed, and calls onChange whenever it is a whole number in min–max. */
export function useNumberField({ initialValue, min, max, onChange }: NumberFieldOptions): NumberField {
  const [text, setText] = useState(String(initialValue));

  function changeText(newText: string): void {
    setText(newText);
    const value = parseWholeNumber(newText, min, max);
    if (value !== undefined) onChange(value);
  }

  return {
    isValid: parseWholeNumber(text, min, max) !== undefined,
    stepperProps: { text, onChangeText: changeText, min, max },
  };
}
