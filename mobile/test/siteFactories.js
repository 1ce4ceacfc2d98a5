export const SITE = {
  id: 'site-1',
  ownerId: 'user-maya',
  organization: null,
  name: 'M/Y Halcyon Reach',
  timeZone: 'Europe/Paris',
  today: '2027-05-10',
  rules: ['Shoes off at the passerelle.'],
  roles: ['Contractor', 'Supplier'],
};

export function createVisitor(overrides) {
  return {
    id: 'visitor-1',
    siteId: SITE.id,
    userId: null,
    name: 'Paolo Venturi',
    company: 'Venturi Marine',
    service: 'Electronics',
    phone: '+33639981234',
    documents: [],
    lastRole: null,
    archived: false,
    openCheckIn: null,
    ...overrides,
  };
}

export function createCheckIn(overrides) {
  return {
    id: 'check-in-1',
    visitorId: 'visitor-1',
    visitorName: 'Paolo Venturi',
    company: 'Venturi Marine',
    role: 'Contractor',
    phone: '',
    inAt: '2027-05-10T08:05:00+02:00',
    outAt: null,
    overnight: false,
    ...overrides,
  };
}

/** The read routes of one site. `visitor` is its only visitor. */
export function createSiteRoutes({ site = SITE, visitor = createVisitor(), checkIns = [] } = {}) {
  return {
    'GET /sites': { items: [site], nextCursor: null },
    'GET /sites/site-1/visitors': { items: [visitor], nextCursor: null },
    'GET /sites/site-1/visitors/visitor-1': visitor,
    'GET /sites/site-1/visitor-filters': {
      visitorCount: 1,
      companies: [visitor.company],
      services: [visitor.service],
      documentTypes: [],
    },
    'GET /sites/site-1/open-check-ins': { items: checkIns, nextCursor: null },
    'GET /sites/site-1/check-ins': { items: checkIns, nextCursor: null },
  };
}
