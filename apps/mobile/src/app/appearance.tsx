export { AppearanceScreen as default } from '@/features/more/AppearanceScreen'
