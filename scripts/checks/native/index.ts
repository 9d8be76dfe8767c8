import './bundles';
import './nativeProjects';
import './worklets';
