# Installs Debian packages, with sudo where that is needed.
apt_install() {
  local sudo=()
  ((EUID == 0)) || sudo=(sudo)
  "${sudo[@]}" apt-get update -qq
  "${sudo[@]}" env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@" >/dev/null
}

apt_install_missing() {
  dpkg -s "$@" &>/dev/null || apt_install --no-install-recommends "$@"
}
