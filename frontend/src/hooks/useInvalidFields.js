import { useState } from 'react';

/** Tracks which NumberFields hold refused text. Their value is null, like that of an empty field. */
export function useInvalidFields() {
  const [invalidNames, setInvalidNames] = useState([]);

  function setFieldInvalid(name, isInvalid) {
    setInvalidNames((names) => {
      if (names.includes(name) === isInvalid) return names;
      return isInvalid ? [...names, name] : names.filter((other) => other !== name);
    });
  }

  return { invalidNames, setFieldInvalid };
}
