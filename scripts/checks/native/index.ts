import './bundles';
import './licences';
import './lintRules';
import './nativeProjects';
import './worklets';
