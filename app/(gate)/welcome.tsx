export { WelcomeScreen as default } from '@/components/app/WelcomeScreen';
