export const ANTIBES = { name: 'Antibes', portCode: 'antibes', country: 'FR', hasCoordinates: true };

/** The response of `GET /me`. `profile` is merged into the default profile; null means not onboarded. */
export function createCurrentUser({ profile = {}, ...overrides } = {}) {
  return {
    id: 'user-maya',
    email: 'maya@example.com',
    phone: null,
    mode: 'crew',
    referralCode: 'MAYA-7K2Q',
    isStaff: false,
    profile: profile && {
      name: 'Maya Lindqvist',
      headline: 'Deckhand and tender driver',
      bio: '',
      photoUrl: null,
      roles: ['deckhand'],
      licenseTags: ['stcw'],
      experienceYears: 4,
      earlierVessels: [],
      missingFields: ['photoUrl', 'bio'],
      homePort: ANTIBES,
      currentPort: null,
      verified: true,
      online: true,
      hidden: false,
      xp: 1370,
      level: 4,
      streakDays: 12,
      ratingAvg: 4.9,
      ratingCount: 8,
      timeZone: 'Europe/Paris',
      ...profile,
    },
    ...overrides,
  };
}

export function createUserSummary(overrides) {
  return {
    id: 'user-tom',
    name: 'Tom Harding',
    photoUrl: null,
    roles: ['captain'],
    verified: true,
    online: false,
    level: 2,
    ratingAvg: 4.8,
    ratingCount: 12,
    ...overrides,
  };
}

export function createPickedFile({ name = 'photo.jpg', mimeType = 'image/jpeg', size = 250_000 } = {}) {
  const uri = `file:///cache/${name}`;
  return { uri, name, mimeType, size, formPart: { uri, name, type: mimeType } };
}

function createRole(code, label, department, synonyms = []) {
  return { code, label, department, seniority: 1, synonyms };
}

function createLicense(code, label, group, synonyms = []) {
  return { code, label, group, synonyms, validityMonths: 60, satisfies: [] };
}

function createPort(code, name, country, lat, lng) {
  return { code, name, country, synonyms: [], lat, lng, timeZone: 'Europe/Paris' };
}

export const CATALOG = {
  roles: [
    createRole('captain', 'Captain', 'deck', ['skipper']),
    createRole('deckhand', 'Deckhand', 'deck', ['deckie']),
    createRole('steward', 'Steward/ess', 'interior', ['stew']),
  ],
  licenses: [
    createLicense('stcw', 'STCW', 'safety'),
    createLicense('powerboat_2', 'Powerboat 2', 'deck', ['pb2']),
    createLicense('tender', 'Tender', 'deck'),
    createLicense('passport', 'Passport', 'id'),
  ],
  ports: [
    createPort('antibes', 'Antibes', 'FR', 43.587, 7.128),
    createPort('palma', 'Palma', 'ES', 39.566, 2.639),
  ],
  currencies: [
    { code: 'EUR', exponent: 2 },
    { code: 'USD', exponent: 2 },
    { code: 'JPY', exponent: 0 },
  ],
};
