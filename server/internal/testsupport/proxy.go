package testsupport

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can simulate an outage without stopping the service.
type Proxy struct {
	// URL is the service's URL with the proxy's address.
	URL string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

// StartProxy forwards to the host and port of serviceURL until the test ends.
func StartProxy(t testing.TB, serviceURL string) *Proxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	parsed := ParseURL(t, serviceURL)
	targetAddress := parsed.Host
	parsed.Host = listener.Addr().String()
	proxy := &Proxy{URL: parsed.String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client, targetAddress)
		}
	}()
	t.Cleanup(func() {
		listener.Close()
		proxy.Cut()
	})
	return proxy
}

// Cut closes the open connections, and every new one until Restore.
func (p *Proxy) Cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = true
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

// Restore forwards new connections again.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}

func (p *Proxy) forward(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		client.Close()
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
}

func copyAndClose(destination, source net.Conn) {
	io.Copy(destination, source)
	destination.Close()
}
