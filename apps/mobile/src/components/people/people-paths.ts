export const peoplePaths = {
  search: '/people/search',
  invite: '/people/invite',
  blocked: '/people/blocked',
};
