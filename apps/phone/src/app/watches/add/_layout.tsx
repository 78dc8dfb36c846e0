export { ModalStack as default } from '../../../ui/ModalStack';
