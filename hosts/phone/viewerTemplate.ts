export {default as viewerTemplate} from '../../viewer/template';
