export { GuideListScreen as default } from '@/features/editor/guides/GuideListScreen'
