export const NO_SIGNATURES = { vessel: null, surveyor: null };

export function isSigned({ signatures }) {
  return signatures.vessel !== null || signatures.surveyor !== null;
}

/** Returns the two parties of a report, each with its heading and the lines under its signature. */
export function listSignatories(survey) {
  return [
    {
      party: 'vessel',
      title: 'For the vessel',
      name: survey.signatoryName,
      role: survey.signatoryRank,
    },
    { party: 'surveyor', title: 'Surveyor', name: survey.surveyor, role: survey.company },
  ].map((signatory) => ({ ...signatory, signature: survey.signatures[signatory.party] }));
}
