export { SubscribeScreen as default } from '@/features/more/SubscribeScreen'
