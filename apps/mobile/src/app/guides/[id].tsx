export { GuideScreen as default } from '@/features/guides/GuideDetail'
