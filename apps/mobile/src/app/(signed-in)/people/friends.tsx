export { RankingScreen as default } from '@/components/people/RankingScreen';
