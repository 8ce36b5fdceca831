export { AboutScreen as default } from '@/features/more/AboutScreen'
