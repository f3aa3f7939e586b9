export { InviteScreen as default } from '@/components/people/InviteScreen';
