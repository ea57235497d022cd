import { DEBATER_ROLES, SPECIALIST_ROLES } from '@phin/core';

export const COUNCIL_STAGES = [
  { name: 'specialists', roles: SPECIALIST_ROLES },
  { name: 'debate', roles: DEBATER_ROLES },
  { name: 'conclusion', roles: ['moderator'] },
] as const;
