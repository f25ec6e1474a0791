import type { User } from '../../src/services/SessionStore';

/** An administrator by default. Officers and family members have no company. */
export function buildUser(overrides: Partial<User> = {}): User {
  const role = overrides.role ?? 'admin';
  const hasCompany = role === 'admin' || role === 'driver';
  return {
    id: 'user-1',
    name: 'Dana Reyes',
    phone: '+13125550101',
    email: 'dana@example.com',
    role,
    companyId: hasCompany ? 'company-1' : null,
    companyName: hasCompany ? 'Lakeshore Sanitation' : null,
    pushEnabled: true,
    language: 'en',
    createdAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
