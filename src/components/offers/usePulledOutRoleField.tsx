import { useState } from 'react';

import type { PartyRole } from '../../api/generated/types.gen';
import { zPartyRole } from '../../api/generated/zod.gen';
import { ChoiceField } from '../forms/ChoiceField';

/** Asks a seller who pulled out. `requireRole` returns the answer, or shows an error when there is none. */
export function usePulledOutRoleField() {
  const [role, setRole] = useState<PartyRole>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function requireRole() {
    setIsSubmitted(true);
    return role;
  }

  const roleField = (
    <ChoiceField
      isJustified
      label="Who pulled out?"
      options={zPartyRole.options}
      getLabel={option => (option === 'buyer' ? 'The buyer' : 'We did')}
      value={role}
      onChange={setRole}
      error={isSubmitted && !role ? 'Choose who pulled out.' : undefined}
    />
  );
  return { roleField, requireRole };
}
