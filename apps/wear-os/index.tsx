import { registerRootComponent } from 'expo';
import { createNativeServices } from './src/native/createNativeServices';
import { WearApp } from './src/WearApp';

const services = createNativeServices();

registerRootComponent(() => <WearApp services={services} />);
