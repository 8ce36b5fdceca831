export { PrivacyScreen as default } from '@/features/more/PrivacyScreen'
