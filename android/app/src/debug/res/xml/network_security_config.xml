<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the release file. Metro and the development backend answer plain HTTP on loopback. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">127.0.0.1</domain>
        <!-- The computer's loopback, as the emulator addresses it. -->
        <domain includeSubdomains="false">10.0.2.2</domain>
    </domain-config>
</network-security-config>
