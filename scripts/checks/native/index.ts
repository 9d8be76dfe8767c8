import './bundles';
import './licences';
import './nativeProjects';
import './worklets';
