export { GuideFormScreen as default } from '@/features/editor/guides/GuideFormScreen'
