import { useState } from 'react';

function createFieldRegistry() {
  const inputs = new Map();
  const focusField = (name) => inputs.get(name)?.focus();
  return {
    focusField,
    /** Returns the props that register a field as `name`, with Next leading to `nextName`. */
    getFieldProps: (name, nextName) => ({
      ref: (input) => {
        inputs.set(name, input);
      },
      onNext: nextName ? () => focusField(nextName) : undefined,
    }),
  };
}

export function useFieldFocus() {
  const [registry] = useState(createFieldRegistry);
  return registry;
}
