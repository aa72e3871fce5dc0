import {execFileSync} from 'node:child_process';
import {describeNeeding, ROOT} from '../../../testing/needs';

/** Runs the Podfile over stand-ins for CocoaPods, with one pod target for each argument. */
const RUN_PODFILE = `
  require 'ostruct'
  module Pod
    Config = OpenStruct.new(instance: OpenStruct.new)
    module Executable
      def self.execute_command(*); './node_modules/react-native/scripts/cocoapods/helpers.rb'; end
    end
  end
  BUILDS = ARGV.map do |version|
    OpenStruct.new(build_settings: version.empty? ? {} : {'IPHONEOS_DEPLOYMENT_TARGET' => version})
  end
  TARGETS = BUILDS.map { |build| OpenStruct.new(build_configurations: [build]) }

  def min_ios_version_supported; Helpers::Constants.min_ios_version_supported; end
  def target(_); yield; end
  def post_install; yield(OpenStruct.new(pods_project: OpenStruct.new(targets: TARGETS))); end
  %i[platform prepare_react_native_project! use_native_modules! use_react_native! react_native_post_install]
    .each { |name| Object.define_method(name) { |*| {} } }

  load 'ios/Podfile'
  print BUILDS.map { |build| build.build_settings['IPHONEOS_DEPLOYMENT_TARGET'] }.join(' ')
`;

describeNeeding(['ruby'], 'the Podfile', () => {
  test('raises every pod target to iOS 15.1, and lowers none', () => {
    const args = ['-e', RUN_PODFILE, '9.0', '12.4', '13.0', '', '16.0'];
    expect(execFileSync('ruby', args, {cwd: ROOT, encoding: 'utf8'})).toBe(
      '15.1 15.1 15.1 15.1 16.0',
    );
  });
});
