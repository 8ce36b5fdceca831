export { ReviewItemScreen as default } from '@/features/review/ReviewItemScreen'
