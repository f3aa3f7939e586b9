export { InviteLinkScreen as default } from '@/components/people/InviteLinkScreen';
